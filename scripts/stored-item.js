require('./load-lib');
const {packPoints} = require('../lib/canvas/points');
const {laidOut} = require('../lib/canvas/text-layout');

/** Adds what the app works out while drawing. Text breaks at newlines only. */
exports.storedItem = (item) => {
  if (item.points) return {...item, points: packPoints(item.points)};
  if (item.tool === 'arrow')
    return {head: Math.max(10, 3 * item.size), ...item};
  if (item.tool !== 'text') return item;
  const {fontSize: size = item.size, ...rest} = item;
  return laidOut({...rest, size, font: item.font.toLowerCase()}, null, 1);
};
