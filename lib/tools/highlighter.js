import Highlighter from 'lucide-react-native/icons/highlighter';

import {PALETTE} from '../canvas/colors';
import {SIZE} from '../canvas/limits';
import {followStroke, keepStroke, strokeItems} from './shared/stroke';

const OPACITY_CAP = 0.5;
const CAP = 'butt';

export const highlighter = {
  id: 'highlighter',
  icon: Highlighter,
  key: 'H',
  defaults: {color: PALETTE.yellow, size: 20, opacity: OPACITY_CAP},
  sizeRange: SIZE,
  opacityCap: OPACITY_CAP,
  layer: 'under',
  begin(given) {
    const {size, opacity} = given.style;
    const style = {...given.style, opacity: Math.min(opacity, OPACITY_CAP)};
    const context = {...given, style};
    const stroke = followStroke(context, {
      // Long steps keep a flat end from swinging with every tremor.
      step: Math.max(4 * context.unit, size / 4),
      under: true,
      cap: CAP,
      feelsPressure: false,
    });
    return {
      ...keepStroke(highlighter.id, context, stroke),
      constrain: stroke.straighten,
    };
  },
  ...strokeItems(CAP),
};
