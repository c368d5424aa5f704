import * as v from 'valibot';

import {createSampler, curveThrough} from '../../canvas/curve';
import {distance, grow} from '../../canvas/geometry';
import {lineHitTest} from '../../canvas/hit';
import {newId} from '../../canvas/ids';
import {
  isPacked,
  packPoints,
  packedBounds,
  unpackPoints,
} from '../../canvas/points';
import {clearDraft, liftDraft} from './draft';
import {newItem} from './item';
import {PIECE, WIDEST, strokeMark, strokePiece} from './stroke-marks';

const STEP = 2;

// The last point still moves, and it bends the line around the one before it.
const UNSETTLED = 3;

/** Shows a stroke as it is drawn. A move costs the same however long it is. */
export function followStroke(
  {point, style, unit, live},
  {step = STEP * unit, under = false, cap, feelsPressure = true} = {},
) {
  const pressed = feelsPressure && point.pressure !== undefined;
  const sampleOf = ({x, y, t, pressure = point.pressure}) =>
    pressed ? {x, y, t, pressure} : {x, y, t};
  const sampler = createSampler(sampleOf(point), step);
  const look = {...style, opacity: 1, cap};
  const id = newId();
  let latest = sampler.points[0];
  let pieces = [];
  let straight = false;
  let draft;

  function points() {
    const [first] = sampler.points;
    if (!straight) return sampler.points;
    return distance(first, latest) < step ? [first] : [first, latest];
  }

  function show() {
    const all = points();
    let from = pieces.length * PIECE;
    for (; all.length - UNSETTLED >= from + PIECE; from += PIECE) {
      pieces = [...pieces, strokePiece(all, look, from, from + PIECE)];
    }
    const tail = strokePiece(all, look, from);
    draft = {id, under, opacity: style.opacity, pieces, tail};
    live.setState({draft});
  }

  show();
  return {
    points,
    draft: () => draft,
    move(next) {
      latest = sampleOf(next);
      sampler.add(latest);
      show();
    },
    straighten(on) {
      if (on === straight) return;
      straight = on;
      pieces = [];
      show();
    },
  };
}

/** The gesture that keeps a followed stroke as an item. */
export const keepStroke = (id, {style, live}, stroke) => ({
  move: stroke.move,
  end() {
    const item = newItem(id, style, {points: packPoints(stroke.points())});
    liftDraft(live, stroke.draft(), item);
    return {add: item};
  },
  cancel: () => clearDraft(live),
});

/** What every tool whose items are strokes has in common. */
export const strokeItems = (cap) => ({
  fields: {points: v.pipe(v.string(), v.check(isPacked))},
  marks: ({points, color, opacity, size}) => [
    strokeMark(unpackPoints(points), {color, opacity, size, cap}),
  ],
  bounds: (item) => packedBounds(item.points),
  paintedBounds: (item) => grow(packedBounds(item.points), WIDEST * item.size),
  hitTest: ({points, size}) =>
    lineHitTest(curveThrough(unpackPoints(points)), size),
});
