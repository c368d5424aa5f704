import {PALETTE} from '../../canvas/colors';
import {boundsOf, distance, grow} from '../../canvas/geometry';
import {lineHitTest} from '../../canvas/hit';
import {SIZE} from '../../canvas/limits';
import * as schemas from '../../canvas/schemas';
import {clearDraft, showItem} from './draft';
import {newItem} from './item';

const SHORTEST = 4;
const ANGLE_STEP = Math.PI / 12;

export const dragBox = ({start, end}) => boundsOf([start, end]);

export function toAngleStep(start, end) {
  const drawn = Math.atan2(end.y - start.y, end.x - start.x);
  const angle = Math.round(drawn / ANGLE_STEP) * ANGLE_STEP;
  const length = distance(start, end);
  return {
    x: start.x + length * Math.cos(angle),
    y: start.y + length * Math.sin(angle),
  };
}

export function toSquare(start, end) {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const side = Math.max(Math.abs(dx), Math.abs(dy));
  return {
    x: start.x + (dx < 0 ? -side : side),
    y: start.y + (dy < 0 ? -side : side),
  };
}

function beginShape(tool, {constrained, extras}, context) {
  const {point, style, unit, live} = context;
  const start = {x: point.x, y: point.y};
  const blank = newItem(tool.id, style, {start, ...extras?.(context)});
  let finger = start;
  let held = false;

  const shaped = () =>
    distance(start, finger) < SHORTEST * unit
      ? null
      : {...blank, end: held ? constrained(start, finger) : finger};

  function show() {
    const item = shaped();
    if (item) showItem(live, tool, item);
    else clearDraft(live);
  }

  return {
    move({x, y}) {
      finger = {x, y};
      show();
    },
    constrain(on) {
      held = on;
      show();
    },
    end() {
      clearDraft(live);
      const item = shaped();
      return item ? {add: item} : undefined;
    },
    cancel: () => clearDraft(live),
  };
}

/**
 * A tool that draws `outline(item)` from a drag. `constrained(start, end)` is
 * the end under Shift or a second finger, `extras(context)` gives the values of
 * any more `fields`, and `corners(item)` are the points that bound the outline.
 */
export function shapeTool(shape) {
  const {id, icon, key, outline, fields, corners} = shape;
  const tool = {
    id,
    icon,
    key,
    defaults: {color: PALETTE.red, size: 4, opacity: 1},
    sizeRange: SIZE,
    opacityCap: 1,
    layer: 'over',
    begin: (context) => beginShape(tool, shape, context),
    fields: {start: schemas.point, end: schemas.point, ...fields},
    marks: (item) => [
      {
        trace: outline(item),
        color: item.color,
        opacity: item.opacity,
        width: item.size,
      },
    ],
    bounds: dragBox,
    paintedBounds: (item) =>
      grow(corners ? boundsOf(corners(item)) : dragBox(item), item.size / 2),
    hitTest: (item) => lineHitTest(outline(item), item.size),
  };
  return tool;
}
