import ListOrdered from 'lucide-react-native/icons/list-ordered';

import {PALETTE, legibleOn} from '../canvas/colors';
import {lineHitTest} from '../canvas/hit';
import {TEXT_SIZE} from '../canvas/limits';
import {itemsOf} from '../canvas/list';
import {disc, polyline, squareAround} from '../canvas/outlines';
import * as schemas from '../canvas/schemas';
import {clearDraft, showItem} from './shared/draft';
import {newItem} from './shared/item';

// In font sizes: from the middle of a digit down to its baseline.
const BASELINE = 0.36;

const bounds = ({center, size}) => squareAround(center, size / 2);

function marks({center, number, size, color, opacity}) {
  const text = String(number);
  const fontSize = size * Math.min(0.58, 1.3 / text.length);
  return [
    {trace: disc(center, size / 2), color, opacity},
    {
      text,
      x: center.x,
      y: center.y + BASELINE * fontSize,
      size: fontSize,
      font: 'system',
      color: legibleOn(color),
      opacity,
      anchor: 'middle',
    },
  ];
}

/** Numbered badges. The size is the badge's diameter. */
export const step = {
  id: 'step',
  icon: ListOrdered,
  key: 'N',
  defaults: {color: PALETTE.red, size: 32, opacity: 1},
  sizeRange: {min: 16, max: TEXT_SIZE.max},
  opacityCap: 1,
  layer: 'over',
  begin({point, style, ink, live}) {
    const highest = itemsOf(ink).reduce(
      (most, item) =>
        item.tool === step.id ? Math.max(most, item.number) : most,
      0,
    );
    let item = newItem(step.id, style, {number: highest + 1});
    function move({x, y}) {
      item = {...item, center: {x, y}};
      showItem(live, step, item);
    }
    move(point);
    return {
      move,
      end() {
        clearDraft(live);
        return {add: item};
      },
      cancel: () => clearDraft(live),
    };
  },
  fields: {center: schemas.point, number: schemas.length},
  marks,
  bounds,
  paintedBounds: bounds,
  hitTest: ({center, size}) => lineHitTest(polyline([center, center]), size),
};
