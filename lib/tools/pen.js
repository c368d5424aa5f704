import Pen from 'lucide-react-native/icons/pen';

import {PALETTE} from '../canvas/colors';
import {SIZE} from '../canvas/limits';
import {followStroke, keepStroke, strokeItems} from './shared/stroke';

export const pen = {
  id: 'pen',
  icon: Pen,
  key: 'P',
  defaults: {color: PALETTE.red, size: 4, opacity: 1},
  sizeRange: SIZE,
  opacityCap: 1,
  layer: 'over',
  begin: (context) => keepStroke(pen.id, context, followStroke(context)),
  ...strokeItems('round'),
};
