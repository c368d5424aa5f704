import {newId} from '../../canvas/ids';

export const newItem = (tool, {color, opacity, size}, fields) => ({
  id: newId(),
  tool,
  color,
  opacity,
  size,
  createdAt: new Date().toISOString(),
  ...fields,
});
