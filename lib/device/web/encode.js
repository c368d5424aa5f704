const JPEG_QUALITY = 0.92;

export const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  svg: 'image/svg+xml',
};

// By EXIF orientation: mirror first, then turn clockwise by quarters.
const CORRECTIONS = {
  2: {mirror: true},
  3: {quarters: 2},
  4: {mirror: true, quarters: 2},
  5: {mirror: true, quarters: 3},
  6: {quarters: 1},
  7: {mirror: true, quarters: 1},
  8: {quarters: 3},
};

export const turnedSize = ({width, height}, orientation) =>
  (CORRECTIONS[orientation]?.quarters ?? 0) % 2
    ? {width: height, height: width}
    : {width, height};

/** Resolves to a Blob of `image`, upright and stretched to `size`. */
export function encodeImage(image, {size, format, orientation}) {
  const {mirror, quarters = 0} = CORRECTIONS[orientation] ?? {};
  const {width, height} = turnedSize(size, orientation);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.translate(size.width / 2, size.height / 2);
  context.rotate((quarters * Math.PI) / 2);
  if (mirror) context.scale(-1, 1);
  context.drawImage(image, -width / 2, -height / 2, width, height);
  return canvas.convertToBlob({
    type: MIME_TYPES[format],
    quality: JPEG_QUALITY,
  });
}
