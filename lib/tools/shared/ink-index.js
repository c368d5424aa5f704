import RBush from 'rbush';

import {EMPTY, difference} from '../../canvas/list';

// Past this many removals, building the tree anew is quicker.
const MOST_REMOVALS = 500;

const boxOf = ({x, y, width, height}) => ({
  minX: x,
  minY: y,
  maxX: x + width,
  maxY: y + height,
});

/** Finds the items of a list near a rectangle. Updates follow the change. */
export function createInkIndex(boundsOf) {
  const tree = new RBush();
  const entries = new Map();
  let indexed = EMPTY;

  function follow(ink) {
    const {added, removed} = difference(indexed, ink);
    const rebuilds = removed.length > MOST_REMOVALS;
    for (const item of removed) {
      if (!rebuilds) tree.remove(entries.get(item));
      entries.delete(item);
    }
    if (rebuilds) tree.clear().load([...entries.values()]);
    const fresh = added.map((item) => ({...boxOf(boundsOf(item)), item}));
    for (const entry of fresh) entries.set(entry.item, entry);
    tree.load(fresh);
    indexed = ink;
  }

  return (ink, rect) => {
    if (ink !== indexed) follow(ink);
    return tree.search(boxOf(rect)).map((entry) => entry.item);
  };
}
