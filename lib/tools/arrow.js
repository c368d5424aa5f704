import MoveUpRight from 'lucide-react-native/icons/move-up-right';

import {polyline} from '../canvas/outlines';
import * as schemas from '../canvas/schemas';
import {shapeTool, toAngleStep} from './shared/shape';

const SHORTEST_HEAD = 10;
const SPREAD = Math.PI / 6;

/** The head as three points: one barb, the tip and the other barb. */
function headOf({start, end, head}) {
  const back = Math.atan2(start.y - end.y, start.x - end.x);
  const barb = (angle) => ({
    x: end.x + head * Math.cos(angle),
    y: end.y + head * Math.sin(angle),
  });
  return [barb(back - SPREAD), end, barb(back + SPREAD)];
}

export const arrow = shapeTool({
  id: 'arrow',
  icon: MoveUpRight,
  key: 'A',
  fields: {head: schemas.length},
  extras: ({style, unit}) => ({
    head: Math.max(SHORTEST_HEAD * unit, 3 * style.size),
  }),
  // One path, so a see-through arrow does not darken where head meets shaft.
  outline: (item) => (pen) => {
    polyline([item.start, item.end])(pen);
    polyline(headOf(item))(pen);
  },
  corners: (item) => [item.start, ...headOf(item)],
  constrained: toAngleStep,
});
