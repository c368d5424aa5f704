const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;

const nameAt = (bytes, at) =>
  String.fromCharCode(...bytes.subarray(at, at + 4));
const viewOf = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function isAnimatedPng(bytes) {
  const view = viewOf(bytes);
  for (let at = 8; at + 8 <= bytes.length; at += view.getUint32(at) + 12) {
    const name = nameAt(bytes, at + 4);
    if (name === 'acTL') return true;
    if (name === 'IDAT') return false;
  }
  return false;
}

function exifOrientation(exif) {
  const tiff = nameAt(exif, 0) === 'Exif' ? exif.subarray(6) : exif;
  const view = viewOf(tiff);
  const little = nameAt(tiff, 0).startsWith('II');
  try {
    const directory = view.getUint32(4, little);
    for (let i = 0; i < view.getUint16(directory, little); i++) {
      const entry = directory + 2 + i * 12;
      if (view.getUint16(entry, little) === ORIENTATION_TAG) {
        return view.getUint16(entry + 8, little);
      }
    }
  } catch {
    // Damaged metadata is no reason to refuse the picture.
  }
  return UPRIGHT;
}

/**
 * Browsers disagree on whether a WebP's orientation counts, so this hides it
 * from them, in place, and returns it for the caller to apply.
 */
export function takeWebpOrientation(bytes) {
  const view = viewOf(bytes);
  let at = 12;
  while (at + 8 <= bytes.length) {
    const length = view.getUint32(at + 4, true);
    if (nameAt(bytes, at) === 'EXIF') {
      bytes.set(new TextEncoder().encode('JUNK'), at);
      return exifOrientation(bytes.subarray(at + 8, at + 8 + length));
    }
    at += 8 + length + (length % 2);
  }
  return UPRIGHT;
}
