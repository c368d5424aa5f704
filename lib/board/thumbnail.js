import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';

import {openThumbnail} from '../actions/thumbnails';

/** A small copy of a stored image of this `width` and `height`. */
export default function Thumbnail({file, width, height, style}) {
  const [uri, setUri] = useState(null);
  useEffect(() => {
    let wanted = true;
    const opening = openThumbnail({file, width, height}, () => wanted).catch(
      () => null,
    );
    opening.then((opened) => wanted && setUri(opened?.uri));
    return () => {
      wanted = false;
      opening.then((opened) => opened?.close());
    };
  }, [file, width, height]);
  if (!uri) return <View style={style} />;
  return (
    <Image aria-hidden source={{uri}} resizeMode="contain" style={style} />
  );
}

Thumbnail.propTypes = {
  file: PropTypes.string.isRequired,
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
  style: PropTypes.any,
};
