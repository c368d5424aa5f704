// Keeps old ink painted as two pictures, highlighter and the rest, and repaints
// only where it changed. Painting is asynchronous; `current` is always whole.
import {
  grow,
  intersection,
  invert,
  mapRect,
  overlaps,
  rectOf,
  sameView,
  snapOut,
  union,
} from '../canvas/geometry';
import {difference, itemsOf, splitLast} from '../canvas/list';
import {paint, releasePicture} from '../device/painter';
import {isUnder, marksOf, paintedBoundsOf} from '../tools';

// The newest items stay vectors, so that undoing them repaints nothing.
export const RECENT = 12;

export const LAYERS = [isUnder, (item) => !isUnder(item)];

const caches = new Set();
const holders = new Map();

/** Keeps pictures alive until the function it returns is called. */
export function hold(pictures) {
  const count = (step) =>
    pictures.filter(Boolean).forEach((picture) => {
      holders.set(picture, (holders.get(picture) ?? 0) + step);
      if (!holders.get(picture)) {
        holders.delete(picture);
        releasePicture(picture);
      }
    });
  count(1);
  return () => count(-1);
}

const sameGrid = (a, b) =>
  a.width === b.width && a.height === b.height && sameView(a.view, b.view);

const onlyGrew = ({removed, appended}) => appended && !removed.length;

/** Pictures on screen that an export of `ink` can start from, if any. */
export function reusable(ink, grid) {
  for (const {current} of caches) {
    const change =
      current && sameGrid(current, grid) && difference(current.ink, ink);
    if (change && onlyGrew(change)) return {...current, added: change.added};
  }
  return null;
}

function itemsWithin(ink, inLayer, rect, view) {
  const area = mapRect(invert(view), rect);
  return itemsOf(ink).filter(
    (item) => inLayer(item) && overlaps(area, paintedBoundsOf(item)),
  );
}

async function paintLayer({ink, grid, inLayer, picture, change}, signal) {
  const {width, height, view} = grid;
  const run = (layers) => paint({width, height, layers}, signal);
  if (!change) {
    const items = itemsWithin(ink, inLayer, rectOf(grid), view);
    return items.length ? run([{items, marksOf, view}]) : null;
  }
  const changed = [...change.added, ...change.removed].filter(inLayer);
  if (!changed.length) return picture;
  const base = (hole) => (picture ? [{picture, hole}] : []);
  if (onlyGrew(change))
    return run([...base(), {items: changed, marksOf, view}]);
  const dirty = mapRect(view, changed.map(paintedBoundsOf).reduce(union));
  const clip = intersection(snapOut(grow(dirty, 2), 1), rectOf(grid));
  if (!clip.width || !clip.height) return picture;
  const items = itemsWithin(ink, inLayer, grow(clip, 2), view);
  return run([...base(clip), {items, marksOf, view, clip}]);
}

export function createInkCache(onChange, onFailure) {
  const cache = {current: null};
  let wanted = null;
  let running = null;
  let letGo = () => {};

  function show(next) {
    const release = letGo;
    letGo = hold(next?.pictures ?? []);
    cache.current = next;
    onChange(next);
    release();
  }

  function plan() {
    const {ink, grid, limit} = wanted;
    const recent = Math.min(limit, RECENT);
    if (!cache.current || !sameGrid(cache.current, grid)) {
      return {ink: splitLast(ink, recent)[0], grid};
    }
    const change = difference(cache.current.ink, ink);
    if (onlyGrew(change) && change.added.length <= limit) return null;
    const kept = change.appended ? Math.min(recent, change.added.length) : 0;
    const [old] = splitLast(ink, kept);
    return {ink: old, grid, change: difference(cache.current.ink, old)};
  }

  async function catchUp() {
    const job = wanted && !running && plan();
    if (!job) return;
    // eslint-disable-next-line no-undef -- React Native and browsers have it
    const stop = new AbortController();
    running = {grid: job.grid, stop};
    const before = cache.current?.pictures ?? [];
    const release = hold(before);
    const results = await Promise.allSettled(
      LAYERS.map((inLayer, i) =>
        paintLayer({...job, inLayer, picture: before[i]}, stop.signal),
      ),
    );
    const pictures = results.map(({value}) => value);
    const discard = hold(pictures);
    const failure = results.find(({status}) => status === 'rejected');
    running = null;
    if (!stop.signal.aborted && !failure) {
      show({...job.grid, ink: job.ink, pictures});
    }
    discard();
    release();
    if (failure && !stop.signal.aborted) onFailure();
    else catchUp();
  }

  return {
    /** `next` is {ink, grid, limit}, or null when vectors are enough. */
    want(next) {
      wanted = next;
      if (running && !(next && sameGrid(running.grid, next.grid))) {
        running.stop.abort();
      }
      if (next) {
        caches.add(cache);
        catchUp();
      } else {
        caches.delete(cache);
        if (cache.current) show(null);
      }
    },
  };
}
