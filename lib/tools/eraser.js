import Eraser from 'lucide-react-native/icons/eraser';

import {PALETTE} from '../canvas/colors';
import {boundsOf, grow} from '../canvas/geometry';
import {newId} from '../canvas/ids';
import {SIZE} from '../canvas/limits';
import {marksOf, paintedBoundsOf, touches} from './items';
import {clearDraft} from './shared/draft';
import {createInkIndex} from './shared/ink-index';

const VEIL_OPACITY = 0.75;

const itemsNear = createInkIndex(paintedBoundsOf);

// Ink is repainted once, on lifting. Until then a veil shows what will go.
function begin({point, style, ink, live, veil}) {
  const reach = style.size / 2;
  const doomed = new Set();
  const veiled = (mark) => ({...mark, color: veil, opacity: 1});
  const veilOver = (item) => ({
    marks: marksOf(item).map(veiled),
    box: paintedBoundsOf(item),
  });
  let at = point;
  let draft = {id: newId(), opacity: VEIL_OPACITY, pieces: []};

  function move(to) {
    const sweep = {from: at, to};
    const hits = itemsNear(ink, grow(boundsOf([at, to]), reach)).filter(
      (item) => !doomed.has(item) && touches(item, sweep, reach),
    );
    at = to;
    if (!hits.length) return;
    for (const item of hits) doomed.add(item);
    draft = {
      ...draft,
      pieces: [...draft.pieces, ...hits.map(veilOver)],
    };
    live.setState({draft});
  }

  move(point);
  return {
    move,
    end() {
      if (!doomed.size) return undefined;
      const items = [...doomed];
      // The scene drops the veil once it no longer shows this item.
      live.setState({draft: {...draft, erased: items[0]}});
      return {remove: items};
    },
    cancel: () => clearDraft(live),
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
