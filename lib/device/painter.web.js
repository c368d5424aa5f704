import PropTypes from 'prop-types';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {Image, View} from 'react-native';

import {openFile} from './files';
import {readBlob} from './web/blobs';
import {runJob} from './web/paint-job';
import {callWorker, startWorker} from './web/paint-pool';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

export const VECTOR_LIMIT = 40;

// A picture is {id, bitmap}. Worker 0 keeps its pixels by that id, so the page
// never copies them; the bitmap is there to be shown, once.
export function releasePicture({id, bitmap}) {
  bitmap.close();
  callWorker(0, 'release', id);
}

export const restPicture = ({id}) => callWorker(0, 'rest', id);

export async function paint(job, signal) {
  const picture = await runJob('picture', job, signal);
  if (signal?.aborted) releasePicture(picture);
  signal?.throwIfAborted();
  return picture;
}

export const paintPng = (job) => runJob('png', job);

export function preparePainter() {
  startWorker(0);
}

// Workers need no place on the page.
export function PainterStage() {
  return null;
}

function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}

/** `onShown` tells when a new picture has taken the old one's place. */
export function Picture({picture, style, onShown}) {
  const canvas = useRef();
  const shown = useLatest(onShown);
  useLayoutEffect(() => {
    // A bitmap that is released or on screen has no size.
    if (picture.bitmap.width) {
      canvas.current
        .getContext('bitmaprenderer')
        .transferFromImageBitmap(picture.bitmap);
    }
    shown.current?.();
  }, [picture, shown]);
  return (
    <View style={style}>
      <canvas ref={canvas} style={FILL} />
    </View>
  );
}

Picture.propTypes = {
  picture: PropTypes.object.isRequired,
  style: PropTypes.any,
  onShown: PropTypes.func,
};

async function openBlurred(file, blur) {
  const blob = await readBlob(file);
  if (!blob) return null;
  const bitmap = await callWorker(0, 'blurred', blob, blur);
  return {picture: {bitmap}, close: () => bitmap.close()};
}

export function Still({file, blur = 0, style, onMissing}) {
  const [shown, setShown] = useState(null);
  const missing = useLatest(onMissing);
  const queue = useRef(Promise.resolve());

  // One at a time, so dragging the blur slider skips the values it has passed.
  useEffect(() => {
    let isWanted = true;
    queue.current = queue.current.then(async () => {
      if (!isWanted) return;
      const opening = blur > 0 ? openBlurred(file, blur) : openFile(file);
      const opened = await opening.catch(() => null);
      if (!isWanted) {
        opened?.close();
        return;
      }
      setShown(opened && {...opened, file});
      if (!opened) missing.current?.();
    });
    return () => {
      isWanted = false;
    };
  }, [file, blur, missing]);

  useEffect(() => () => shown?.close(), [shown]);

  if (shown?.file !== file) return null;
  return shown.picture ? (
    <Picture picture={shown.picture} style={style} />
  ) : (
    <Image source={{uri: shown.uri}} resizeMode="stretch" style={style} />
  );
}

Still.propTypes = {
  file: PropTypes.string.isRequired,
  blur: PropTypes.number,
  style: PropTypes.any,
  onMissing: PropTypes.func,
};
