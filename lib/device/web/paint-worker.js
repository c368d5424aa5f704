// Paints layers of {color}, {tape} and {image}, a Blob or an ImageBitmap.
import {expose, transfer} from 'comlink';

import {blurredCopy, newSurface} from './paint-surface';
import {loadFontsOf, play} from './paint-tape';

const sides = ({x, y, width, height}) => [x, y, width, height];

function clipTo(context, rects) {
  context.beginPath();
  for (const rect of rects) context.rect(...sides(rect));
  context.clip('evenodd');
}

async function drawImage(context, {image, blur}, rect) {
  const bitmap = image instanceof Blob ? await createImageBitmap(image) : image;
  context.drawImage(blur ? blurredCopy(bitmap, blur) : bitmap, ...sides(rect));
  bitmap.close();
}

async function render({width, height, layers}) {
  const context = newSurface(width, height);
  const whole = {x: 0, y: 0, width, height};
  for (const layer of layers) {
    const {rect = whole, clip, hole} = layer;
    context.save();
    if (clip) clipTo(context, [clip]);
    if (hole) clipTo(context, [whole, hole]);
    if (layer.tape) {
      await loadFontsOf(layer.tape);
      play(layer.tape, context);
    } else if (layer.image) {
      await drawImage(context, layer, rect);
    } else if (layer.color) {
      context.fillStyle = layer.color;
      context.fillRect(...sides(rect));
    }
    context.restore();
  }
  return context.canvas;
}

function handOver(canvas) {
  const bitmap = canvas.transferToImageBitmap();
  return transfer(bitmap, [bitmap]);
}

expose({
  picture: async (job) => handOver(await render(job)),
  png: async (job) => (await render(job)).convertToBlob({type: 'image/png'}),
  async blurred(blob, blur) {
    const bitmap = await createImageBitmap(blob);
    const canvas = blurredCopy(bitmap, blur);
    bitmap.close();
    return handOver(canvas);
  },
});
