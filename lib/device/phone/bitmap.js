import PropTypes from 'prop-types';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {Image, PixelRatio, StyleSheet} from 'react-native';

import {uriOf} from './disk';
import {API_LEVEL, isAndroidBefore, isIos} from './platform';

const styles = StyleSheet.create({
  loading: {position: 'absolute', left: 0, top: 0, opacity: 0},
});

// iOS reports a load first and blurs afterwards, with no second event.
const IOS_BLUR_MS = 200;
const SAFE_TEXTURE_SIDE = 4096;

/** The `blurRadius` for a Gaussian deviation given in the bitmap's pixels. */
function blurRadiusFor(deviation) {
  // RCTImageBlurUtils approximates a deviation of half the radius.
  if (isIos) return (2 * deviation) / PixelRatio.get();
  // ReactImageView runs two box blurs that reach half the radius, rounded down.
  const reach = Math.round((Math.sqrt(1 + 6 * deviation ** 2) - 1) / 2);
  return reach && (2 * reach + 0.5) / PixelRatio.get();
}

function describe({path, width, height}, blur) {
  const blurRadius = blurRadiusFor(blur * width);
  // Fresco scales down to 2048 pixels unless told not to, but before Android 9
  // a bitmap larger than a texture is not drawn at all.
  const isTooLarge =
    isAndroidBefore(API_LEVEL.android9) &&
    Math.max(width, height) > SAFE_TEXTURE_SIDE;
  return {
    key: `${path} ${blurRadius}`,
    props: {
      source: {uri: uriOf(path)},
      blurRadius,
      resizeMethod: isTooLarge ? 'scale' : 'none',
    },
    // iOS decodes once, at the size of the first layout.
    fullSize: {
      width: width / PixelRatio.get(),
      height: height / PixelRatio.get(),
    },
  };
}

function Loader({entry, style, onReady, onError}) {
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);
  const onLoad = () => {
    if (isIos && entry.props.blurRadius) {
      timer.current = setTimeout(onReady, IOS_BLUR_MS);
    } else {
      onReady();
    }
  };
  return (
    <Image
      {...entry.props}
      resizeMode="stretch"
      fadeDuration={0}
      style={style}
      onLoad={onLoad}
      onError={onError}
    />
  );
}

Loader.propTypes = {
  entry: PropTypes.object.isRequired,
  style: PropTypes.any,
  onReady: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
};

/**
 * Shows `source`, a `{path, width, height}`, at full resolution. The previous
 * image stays where it was while there is no source or the next one loads.
 */
export function Bitmap({source, blur = 0, style, onShown, onError}) {
  const wanted = source && describe(source, blur);
  const [shown, setShown] = useState(null);
  const isCurrent = Boolean(shown) && shown.key === wanted?.key;

  const held = useRef({});
  useLayoutEffect(() => {
    if (isCurrent) held.current = {style, onShown};
  });
  useLayoutEffect(() => {
    if (isCurrent) held.current.onShown?.();
  }, [isCurrent, shown]);

  const load = (entry, entryStyle) => (
    <Loader
      key={entry.key}
      entry={entry}
      style={entryStyle}
      onReady={() => setShown(entry)}
      onError={() => entry.key === wanted?.key && onError?.()}
    />
  );
  return [
    shown && load(shown, isCurrent ? style : held.current.style),
    wanted && !isCurrent && load(wanted, [styles.loading, wanted.fullSize]),
  ];
}

Bitmap.propTypes = {
  source: PropTypes.object,
  blur: PropTypes.number,
  style: PropTypes.any,
  onShown: PropTypes.func,
  onError: PropTypes.func,
};
