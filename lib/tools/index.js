// A tool is {id, icon, key, defaults, sizeRange, opacityCap, layer, holdsStill?,
// begin}. One that leaves items adds fields, marks, bounds, paintedBounds and
// hitTest.
//
// begin({point, style, unit, ink, live, trailMs, veil, visible}) starts a
// gesture, {move, constrain?, end, cancel}. Lengths are in sheet units, `unit`
// of them to a screen point. A gesture shows its progress in the `live` store,
// and `end` returns nothing, {add}, {remove}, {replace} or {edit, original?}.
import {eraser} from './eraser';
import {fading} from './fading';
import {ITEM_TOOLS} from './items';
import {laser} from './laser';
import {pen} from './pen';
import {spotlight} from './spotlight';

export {boundsOfInk, itemsInView, itemsWithin} from './ink-index';
export {boundsOf, isUnder, itemSchema, marksOf, paintedBoundsOf} from './items';

export const TOOLS = [...ITEM_TOOLS, laser, fading, spotlight, eraser];

export const toolById = (id) => TOOLS.find((tool) => tool.id === id) ?? pen;
