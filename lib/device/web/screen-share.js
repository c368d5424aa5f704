import {playStream, stopStream, streams} from './streams';

const SNAPSHOT_MS = 500;

export const canShareScreen = Boolean(navigator.mediaDevices?.getDisplayMedia);

let stopCurrent;

export function stopScreenShare() {
  stopCurrent?.();
  stopCurrent = undefined;
}

async function askForScreen() {
  try {
    return await navigator.mediaDevices.getDisplayMedia({video: true});
  } catch (error) {
    if (['NotAllowedError', 'AbortError'].includes(error.name)) return null;
    throw error;
  }
}

export async function startScreenShare(onEnd) {
  const stream = await askForScreen();
  if (!stream) return null;
  const [track] = stream.getVideoTracks();
  let video;
  let last;
  try {
    video = await playStream(stream);
    last = await createImageBitmap(video);
    if (track.readyState !== 'live') return null;
  } catch (error) {
    stopStream(stream);
    throw error;
  }

  // An ended stream shows black, so its last frame is kept beforehand.
  const timer = setInterval(async () => {
    const frame = await createImageBitmap(video).catch(() => null);
    if (frame && track.readyState === 'live') {
      last.close();
      last = frame;
    } else {
      frame?.close();
    }
  }, SNAPSHOT_MS);

  stopScreenShare();
  stopCurrent = () => {
    clearInterval(timer);
    stopStream(stream);
    video.srcObject = null;
    last?.close();
    streams.setScreen(null);
  };
  track.onended = () => {
    const frame = last;
    last = null;
    stopScreenShare();
    onEnd(frame);
  };
  streams.setScreen(stream);
  return {width: last.width, height: last.height};
}
