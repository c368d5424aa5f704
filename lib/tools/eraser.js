import Eraser from 'lucide-react-native/icons/eraser';

import {PALETTE} from '../canvas/colors';
import {boundsOf, encloses, grow, overlaps} from '../canvas/geometry';
import {SIZE} from '../canvas/limits';
import {itemsWithin} from './ink-index';
import {marksOf, paintedBoundsOf, touches} from './items';

// The ink is searched this many points ahead, which serves for many moves.
const LOOK_AHEAD = 40;

// Ink is repainted once, on lifting. Until then a veil shows what will go.
function begin({point, style, unit, ink, live, veil: color}) {
  const reach = style.size / 2;
  const doomed = new Set();
  let at = point;
  let pieces = [];
  let searched = null;
  let near;

  function lookAround(swept) {
    searched = grow(swept, LOOK_AHEAD * unit);
    near = itemsWithin(ink, searched)
      .filter((item) => !doomed.has(item))
      .map((item) => ({item, box: paintedBoundsOf(item)}));
  }

  const veilOver = ({item, box}) => ({
    marks: marksOf(item).map((mark) => ({...mark, color, opacity: 1})),
    box,
  });

  function move(to) {
    const sweep = {from: at, to};
    const swept = grow(boundsOf([at, to]), reach);
    at = to;
    if (!searched || !encloses(searched, swept)) lookAround(swept);
    const hits = near.filter(
      ({item, box}) => overlaps(box, swept) && touches(item, sweep, reach),
    );
    if (!hits.length) return;
    for (const {item} of hits) doomed.add(item);
    near = near.filter(({item}) => !doomed.has(item));
    pieces = pieces.concat(hits.map(veilOver));
    live.setState({veil: {pieces}});
  }

  move(point);
  return {
    move,
    end() {
      if (!doomed.size) return undefined;
      const items = [...doomed];
      // The scene drops the veil once it no longer shows these items.
      live.setState({veil: {pieces, erased: items}});
      return {remove: items};
    },
    cancel: () => live.setState({veil: null}),
  };
}

export const eraser = {
  id: 'eraser',
  icon: Eraser,
  key: 'E',
  defaults: {color: PALETTE.grey, size: 16, opacity: 1},
  sizeRange: SIZE,
  opacityCap: 1,
  layer: 'over',
  begin,
};
