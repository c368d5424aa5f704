import Circle from 'lucide-react-native/icons/circle';

import {ellipse} from '../canvas/outlines';
import {dragBox, shapeTool, toSquare} from './shared/shape';

export const circle = shapeTool({
  id: 'circle',
  icon: Circle,
  key: 'C',
  outline: (item) => ellipse(dragBox(item)),
  constrained: toSquare,
});
