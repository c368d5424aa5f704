import Square from 'lucide-react-native/icons/square';

import {box} from '../canvas/outlines';
import {dragBox, shapeTool, toSquare} from './shared/shape';

export const rectangle = shapeTool({
  id: 'rectangle',
  icon: Square,
  key: 'R',
  outline: (item) => box(dragBox(item)),
  constrained: toSquare,
});
