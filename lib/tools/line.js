import Slash from 'lucide-react-native/icons/slash';

import {polyline} from '../canvas/outlines';
import {shapeTool, toAngleStep} from './shared/shape';

export const line = shapeTool({
  id: 'line',
  icon: Slash,
  key: 'L',
  outline: ({start, end}) => polyline([start, end]),
  constrained: toAngleStep,
});
