// The scene as painter layers, from the same geometry that places it on screen.
import {BOARDS} from '../canvas/colors';
import {blurOnSheet, pictureRect} from '../canvas/framing';
import {
  compose,
  intersection,
  mapRect,
  rectOf,
  shifting,
} from '../canvas/geometry';
import {itemsOf} from '../canvas/list';
import {miniInkView} from '../canvas/mini-frame';
import {marksOf} from '../tools';
import {groundOf} from './backdrop';
import {hold} from './holding';
import {gridOf} from './ink';
import {LAYERS, reusable} from './ink-cache';

function backdropLayers({slide, screen, frame, blur}, view) {
  const picture = frame || slide.backdrop.image;
  const ground = {color: groundOf(slide.backdrop)};
  if (!picture) return [ground];
  const onSheet = pictureRect(slide, picture);
  const [rect, clip] = [onSheet, slide.frame].map((one) => mapRect(view, one));
  return [
    ground,
    {color: BOARDS.whiteboard, rect: intersection(rect, clip)},
    {
      ...(frame ? {frame} : {file: picture.file}),
      rect,
      clip,
      blur: blurOnSheet(blur, slide.frame, screen) / onSheet.width,
    },
  ];
}

function gridsOf({slide, screen, view, mini, ownPixels}) {
  if (mini) {
    const behind = compose(shifting(-mini.x, -mini.y), view);
    return [behind, miniInkView(mini)].map((one) =>
      gridOf(mini, one, screen.scale),
    );
  }
  const {backdrop, frame} = slide;
  const grid =
    ownPixels && backdrop.kind === 'image'
      ? gridOf(
          rectOf(frame),
          shifting(-frame.x, -frame.y),
          backdrop.image.width / frame.width,
        )
      : gridOf(screen, view, screen.scale);
  return [grid, grid];
}

/** Gives `run` the painter's job for a snapshot of one sheet. */
export async function withExportJob(snapshot, run) {
  const [behind, grid] = gridsOf(snapshot);
  const {pictures = [], added = itemsOf(snapshot.ink)} =
    reusable(snapshot.ink, grid) ?? {};
  const release = hold(pictures);
  const inkLayers = LAYERS.flatMap((inLayer, index) => [
    pictures[index] && {picture: pictures[index]},
    added.some(inLayer) && {
      items: added.filter(inLayer),
      marksOf,
      view: grid.view,
    },
  ]).filter(Boolean);
  try {
    return await run({
      width: grid.width,
      height: grid.height,
      layers: [...backdropLayers(snapshot, behind.view), ...inkLayers],
    });
  } finally {
    release();
  }
}
