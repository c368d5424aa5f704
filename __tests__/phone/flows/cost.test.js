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
  tap,
} from './app';

// Counts what React renders and the area of each <Svg> rendered; nothing is timed.
// A phone also redraws the unchanged paths of such an <Svg>, which is not counted.

const PERFORMED_WORK = 1;
let rendered = 0;

function countRendered({child: first}) {
  for (let fiber = first; fiber; fiber = fiber.sibling) {
    // eslint-disable-next-line no-bitwise
    rendered += fiber.flags & PERFORMED_WORK;
    if (fiber.child !== fiber.alternate?.child) countRendered(fiber);
  }
}

// Each launch loads React anew, and it reports its commits here.
// eslint-disable-next-line no-underscore-dangle
global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_, {current}) => countRendered(current),
};

function costOf(action) {
  rendered = 0;
  const {Path, Svg} = fresh('react-native-svg');
  const spies = [Path, Svg].map((one) => jest.spyOn(one.prototype, 'render'));
  action();
  const [drawn, surfaces] = spies.map(({mock}) =>
    mock.contexts.map(({props}) => props),
  );
  spies.forEach((spy) => spy.mockRestore());
  const sum = (list, of) => list.reduce((total, one) => total + of(one), 0);
  return {
    components: rendered,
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

function expectNoMore(cost, other) {
  expect(other.components).toBeGreaterThan(0);
  expect(worst([cost, other])).toEqual(other);
}

/** The dearest lift of enough short strokes that some settle among old ink. */
const dearestLift = () =>
  worst(
    Array.from({length: 24}, () => {
      const finger = fingerOn();
      finger.down(onLap(0));
      [4, 8, 12].forEach((step) => finger.move(onLap(step)));
      return costOf(() => finger.up());
    }),
  );

test.each([
  [1880, 200],
  [20_000, 2200],
])(
  'a move and a stroke end cost no more among %i items than among %i',
  async (...counts) => {
    const costs = [];
    for (const count of counts) {
      await openWith(count);
      const {moves, end} = strokeCosts(1);
      await wait(500);
      // The first round pushes out the loaded strokes, whose lengths differ.
      dearestLift();
      dearestLift();
      costs.push({move: moves[0], end, lift: dearestLift()});
    }
    const [many, few] = costs;
    expect(few.move.data).toBeGreaterThan(0);
    expect(few.lift.paths).toBe(25);
    Object.keys(few).forEach((name) => expectNoMore(many[name], few[name]));
  },
);

test('a move and a stroke end cost no more in a 3,000-point stroke than in a short one', async () => {
  await openWith(1900);
  const short = strokeCosts(4);
  await wait(500);
  const long = strokeCosts(32);
  expectNoMore(worst(long.moves.slice(-3)), worst(short.moves.slice(1)));
  expectNoMore(long.end, short.end);
  expect(worst(long.moves).area).toBeLessThan((390 * 844) / 2);
  expect(long.end.data).toBe(0);

  const inPieces = paths().length;
  await wait(500);
  expect(paths()).toHaveLength(1902);
  expect(inPieces).toBeGreaterThan(1902);
});

test('waking a canvas of 20,000 items paints none of them again', async () => {
  await openWith(20_000);
  phone.captures.length = 0;
  await wait(21_000);
  await wait(500);
  await scribble();
  await wait(500);
  // Only the newest few, which were vectors, go into the idle picture.
  expect(phone.captures.map((capture) => capture.paths.length)).toEqual([
    12, 0,
  ]);
  expect(pictures()).toHaveLength(1);
});

test('in a pile of ink an eraser move draws few paths, and its undo paints none', async () => {
  await openWith(20_000);
  await tap('Open toolkit', 'Eraser');
  const finger = fingerOn();
  finger.down({x: 0, y: 0});
  expect(costOf(() => finger.move({x: 390, y: 500})).paths).toBeLessThan(25);
  finger.up();
  phone.captures.length = 0;
  await wait(5000);
  const painted = () =>
    phone.captures.splice(0).flatMap((capture) => capture.paths).length;
  expect(painted()).toBeGreaterThan(2000);
  await tap('Undo');
  await wait(500);
  expect(phone.captures).toHaveLength(1);
  expect(painted()).toBe(0);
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
