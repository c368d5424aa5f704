// The tools that leave items, and what can be asked of any item.
import * as v from 'valibot';

import {itemWith} from '../canvas/schemas';
import {arrow} from './arrow';
import {circle} from './circle';
import {highlighter} from './highlighter';
import {line} from './line';
import {pen} from './pen';
import {rectangle} from './rectangle';
import {step} from './step';
import {text} from './text';

export const ITEM_TOOLS = [
  pen,
  highlighter,
  line,
  arrow,
  circle,
  rectangle,
  text,
  step,
];

const tools = new Map(ITEM_TOOLS.map((tool) => [tool.id, tool]));
const schemas = new Map(
  ITEM_TOOLS.map((tool) => [tool.id, itemWith(tool.fields)]),
);

export const marksOf = (item) => tools.get(item.tool).marks(item);

/** The box of an item's centre line. */
export const boundsOf = (item) => tools.get(item.tool).bounds(item);

/** A box that holds everything an item paints. */
export const paintedBoundsOf = (item) =>
  tools.get(item.tool).paintedBounds(item);

export const isUnder = (item) => tools.get(item.tool).layer === 'under';

/** Gives a test of whether an item comes within `reach` of a sweep {from, to}. */
export const hitTestOf = (item) => tools.get(item.tool).hitTest(item);

export const itemSchema = v.lazy(
  (item) => schemas.get(item?.tool) ?? v.never(),
);
