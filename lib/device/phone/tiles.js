import {intersection, mapRect, snapOut} from '../../canvas/geometry';
import {continues} from '../live-contract';

// A whole number of pixels at every screen density, so tiles meet with no seam.
const SIDE = 160;

/**
 * Gives a function that sorts a growing list of pieces into square tiles.
 * A tile that gained nothing since the last call is the same object.
 */
export function createTiler(area, view) {
  const tiles = new Map();
  let sorted = [];

  function add(piece) {
    const seen = intersection(mapRect(view, piece.box), area);
    if (!seen.width || !seen.height) return;
    const span = snapOut(seen, SIDE);
    for (let {y} = span; y < span.y + span.height; y += SIDE) {
      for (let {x} = span; x < span.x + span.width; x += SIDE) {
        const key = `${x} ${y}`;
        tiles.set(key, {
          key,
          rect: {x, y, width: SIDE, height: SIDE},
          pieces: [...(tiles.get(key)?.pieces ?? []), piece],
        });
      }
    }
  }

  return (pieces) => {
    if (!continues(pieces, sorted)) {
      tiles.clear();
      sorted = [];
    }
    pieces.slice(sorted.length).forEach(add);
    sorted = pieces;
    return [...tiles.values()];
  };
}
