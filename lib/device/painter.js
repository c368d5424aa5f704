import PropTypes from 'prop-types';
import {useEffect, useRef, useState} from 'react';
import {releaseCapture} from 'react-native-view-shot';

import {Bitmap} from './phone/bitmap';
import {pathOf} from './phone/disk';
import {enqueue, pictureOf} from './phone/paint-queue';
import {stillSource} from './phone/stills';

export {PainterStage} from './phone/stage';

export const VECTOR_LIMIT = 2000;

export const paint = async (job, signal) =>
  pictureOf(await enqueue(job, 'tmpfile', signal), job);

export const paintPng = (job) => enqueue(job, 'base64');

export const releasePicture = (picture) => releaseCapture(picture.shot);

// A picture is a file already.
export function restPicture() {}

// The stage is all that painting needs, and it is mounted with the app.
export function preparePainter() {}

/** `onShown` tells when a new picture has taken the old one's place. */
export function Picture({picture, style, onShown}) {
  return <Bitmap source={picture} style={style} onShown={onShown} />;
}

Picture.propTypes = {
  picture: PropTypes.object.isRequired,
  style: PropTypes.any,
  onShown: PropTypes.func,
};

export function Still({file, blur = 0, style, onMissing}) {
  const isBlurred = blur > 0;
  const [found, setFound] = useState({});
  const missing = useRef();
  useEffect(() => {
    missing.current = onMissing;
  });
  useEffect(() => {
    let isWanted = true;
    stillSource(pathOf(file), isBlurred)
      .catch(() => null)
      .then((source) => {
        if (!isWanted) return;
        setFound({file, isBlurred, source});
        if (!source) missing.current?.();
      });
    return () => {
      isWanted = false;
    };
  }, [file, isBlurred]);

  const isFound = found.file === file && found.isBlurred === isBlurred;
  if (isFound && !found.source) return null;
  return (
    <Bitmap
      source={isFound ? found.source : null}
      blur={blur}
      style={style}
      onError={onMissing}
    />
  );
}

Still.propTypes = {
  file: PropTypes.string.isRequired,
  blur: PropTypes.number,
  style: PropTypes.any,
  onMissing: PropTypes.func,
};
