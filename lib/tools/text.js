import Type from 'lucide-react-native/icons/type';
import * as v from 'valibot';

import {PALETTE} from '../canvas/colors';
import {distance, encloses, grow} from '../canvas/geometry';
import {lineHitTest} from '../canvas/hit';
import {TEXT_SIZE} from '../canvas/limits';
import {itemsOf} from '../canvas/list';
import {box} from '../canvas/outlines';
import * as schemas from '../canvas/schemas';
import {showItem} from './shared/draft';
import {newItem} from './shared/item';

const ID = 'text';
const NARROWEST = 140;
const TAP_SLOP = 8;
const DOUBLE_TAP_MS = 400;

// In sizes: how far accents, tails and emoji may reach outside the box.
const OVERHANG = 0.5;

// Unicode's right-to-left isolate and its end.
const [RLI, PDI] = ['\u2067', '\u2069'];

const lastTaps = new WeakMap();

/** The box around the lines, which may be far narrower than the wrap width. */
function bounds({origin, width, height, lines}) {
  if (!lines.length) return {...origin, width, height};
  const left = Math.min(...lines.map((line) => line.x));
  const right = Math.max(...lines.map((line) => line.x + line.width));
  return {x: origin.x + left, y: origin.y, width: right - left, height};
}

const marks = ({origin, lines, size, font, color, opacity}) =>
  lines
    .filter((line) => line.text.trim())
    .map((line) => ({
      text: line.rtl ? RLI + line.text + PDI : line.text,
      x: origin.x + line.x,
      y: origin.y + line.y,
      size,
      font,
      color,
      opacity,
    }));

const paintedBounds = (item) => grow(bounds(item), OVERHANG * item.size);

function blankAt({point, style, unit, visible}) {
  const right = visible.x + visible.width;
  const width = Math.max(right - point.x, NARROWEST * unit);
  return newItem(ID, style, {
    origin: {x: right - width, y: point.y},
    width,
    height: style.size,
    text: '',
    font: style.font,
    lines: [],
  });
}

function beginOn(item, {point, unit, live}) {
  let moved = null;
  const cancel = () => live.setState({draft: null, hiddenId: null});
  return {
    move(to) {
      if (!moved && distance(point, to) < TAP_SLOP * unit) return;
      if (!moved) live.setState({hiddenId: item.id});
      const {x, y} = item.origin;
      moved = {...item, origin: {x: x + to.x - point.x, y: y + to.y - point.y}};
      showItem(live, {marks, paintedBounds}, moved);
    },
    end() {
      cancel();
      if (moved) return {replace: [item, moved]};
      if (point.t - lastTaps.get(item) < DOUBLE_TAP_MS) {
        lastTaps.delete(item);
        return {edit: item, original: item};
      }
      lastTaps.set(item, point.t);
      return undefined;
    },
    cancel,
  };
}

function begin(context) {
  const {ink, point, unit} = context;
  const hit = itemsOf(ink)
    .filter(
      (item) =>
        item.tool === ID &&
        encloses(grow(bounds(item), TAP_SLOP * unit), point),
    )
    .at(-1);
  if (hit) return beginOn(hit, context);
  return {move() {}, end: () => ({edit: blankAt(context)}), cancel() {}};
}

export const text = {
  id: ID,
  icon: Type,
  key: 'T',
  defaults: {color: PALETTE.red, size: 24, opacity: 1},
  sizeRange: TEXT_SIZE,
  opacityCap: 1,
  layer: 'over',
  begin,
  fields: {
    origin: schemas.point,
    width: schemas.length,
    height: schemas.coordinate,
    text: v.string(),
    font: schemas.font,
    lines: v.array(
      v.object({
        text: v.string(),
        ...schemas.point.entries,
        width: schemas.coordinate,
        rtl: v.optional(v.boolean()),
      }),
    ),
  },
  marks,
  bounds,
  paintedBounds,
  hitTest(item) {
    const rect = bounds(item);
    const nearsEdge = lineHitTest(box(rect), 0);
    return (sweep, reach) =>
      encloses(rect, sweep.to) || nearsEdge(sweep, reach);
  },
};
