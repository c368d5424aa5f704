import {phone} from '../fakes/phone';
import {wait} from '../fakes/user';
import {
  activate,
  fingerOn,
  fresh,
  isNative,
  launch,
  loadStrokes,
  main,
  paths,
  pictures,
  scribble,
} from './app';

// Counts what React renders and the area of each <Svg> rendered; nothing is timed.
// A phone also redraws the unchanged paths of such an <Svg>, which is not counted.

function costOf(action) {
  const {Path, Svg} = fresh('react-native-svg');
  const spies = [Path, Svg].map((one) => jest.spyOn(one.prototype, 'render'));
  action();
  const [drawn, surfaces] = spies.map(({mock}) =>
    mock.contexts.map(({props}) => props),
  );
  spies.forEach((spy) => spy.mockRestore());
  const sum = (list, of) => list.reduce((total, one) => total + of(one), 0);
  return {
    paths: drawn.length,
    data: sum(drawn, ({d}) => d.length),
    area: sum(surfaces, ({width, height}) => width * height),
  };
}

const worst = (costs) =>
  Object.fromEntries(
    Object.keys(costs[0]).map((name) => [
      name,
      Math.max(...costs.map((cost) => cost[name])),
    ]),
  );

const LAP = 96;

// Laps of one circle, so that each lap is the same work.
const onLap = (step) => ({
  x: 200 + 120 * Math.cos((2 * Math.PI * (step % LAP)) / LAP),
  y: 400 + 120 * Math.sin((2 * Math.PI * (step % LAP)) / LAP),
});

/** The dearest move of each lap of one stroke, and the cost of lifting. */
function strokeCosts(laps) {
  const finger = fingerOn();
  finger.down(onLap(0));
  const moves = Array.from({length: laps}, () =>
    worst(
      Array.from({length: LAP}, (_, step) =>
        costOf(() => finger.move(onLap(step + 1))),
      ),
    ),
  );
  return {moves, end: costOf(() => finger.up())};
}

async function openWith(count) {
  phone.records.clear();
  await launch();
  await loadStrokes(count);
  await activate();
  // Long enough to paint the oldest ink, a part at a time.
  await wait(500 + count / 4);
}

test('a move and a stroke end cost no more among 1,900 items than among 200', async () => {
  const costs = [];
  for (const count of [200, 1900]) {
    await openWith(count);
    costs.push(strokeCosts(1));
  }
  const [few, many] = costs;
  expect(few.moves[0].paths).toBeGreaterThan(0);
  expect(many.moves).toEqual(few.moves);
  expect(few.end.paths).toBe(1);
  expect(many.end).toEqual(few.end);
});

test('a move costs no more late in a long stroke than early', async () => {
  await openWith(0);
  const {moves, end} = strokeCosts(10);
  const [early, late] = [worst(moves.slice(1, 4)), worst(moves.slice(-3))];
  Object.keys(early).forEach((name) =>
    expect(late[name]).toBeLessThanOrEqual(early[name]),
  );
  expect(end.paths).toBe(1);
});

test('20,000 items take few native views, and the pen still draws', async () => {
  await openWith(20_000);
  await scribble();
  expect(paths().at(-1).d).toMatch(/^M60,300/);
  expect(pictures()).toHaveLength(1);
  expect(main().UNSAFE_root.findAll(isNative).length).toBeLessThan(300);
  const passes = phone.captures.map((capture) => capture.paths.length);
  expect(Math.max(...passes)).toBeLessThanOrEqual(400);
});
