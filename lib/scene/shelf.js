// Keeps the pictures of ink that has left the screen, so that waking a canvas or
// going back to a slide need not paint every item again.
import {lengthOf} from '../canvas/list';
import {restPicture} from '../device/painter';
import {hold} from './holding';

const MOST_SHEETS = 8;

// Fewer items are painted as quickly as a picture is unpacked.
const LEAST_ITEMS = 300;

export function createShelf() {
  const entries = new Map();
  let isOpen = false;

  function drop(sheetId) {
    entries.get(sheetId)?.release();
    entries.delete(sheetId);
  }

  return {
    drop,
    get: (sheetId) => entries.get(sheetId)?.cached,
    put(sheetId, cached) {
      if (!isOpen || lengthOf(cached.ink) < LEAST_ITEMS) return;
      const release = hold(cached.pictures);
      drop(sheetId);
      entries.set(sheetId, {cached, release});
      cached.pictures.filter(Boolean).forEach(restPicture);
      if (entries.size > MOST_SHEETS) drop([...entries.keys()][0]);
    },
    /** Takes pictures until the function it returns is called. */
    open() {
      isOpen = true;
      return () => {
        isOpen = false;
        [...entries.keys()].forEach(drop);
      };
    },
  };
}
