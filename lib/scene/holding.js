import {releasePicture} from '../device/painter';

const holders = new Map();

/** Keeps pictures alive until the function it returns is called. */
export function hold(pictures) {
  const count = (step) =>
    pictures.filter(Boolean).forEach((picture) => {
      holders.set(picture, (holders.get(picture) ?? 0) + step);
      if (!holders.get(picture)) {
        holders.delete(picture);
        releasePicture(picture);
      }
    });
  count(1);
  return () => count(-1);
}
