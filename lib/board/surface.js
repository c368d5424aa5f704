import PropTypes from 'prop-types';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';

import {PointerArea} from '../device/pointer-area';
import {onFinishInput} from '../state/live';
import {createGestures} from './gestures';

/** An area that turns pointers into the gestures of `handlers`. */
export default function Surface({handlers, ...viewProps}) {
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  const [gestures] = useState(() => createGestures(() => latest.current));
  useEffect(() => {
    const forget = onFinishInput(gestures.finish);
    return () => {
      forget();
      gestures.finish();
    };
  }, [gestures]);
  return <PointerArea {...viewProps} onPointer={gestures.onPointer} />;
}

Surface.propTypes = {handlers: PropTypes.object.isRequired};
