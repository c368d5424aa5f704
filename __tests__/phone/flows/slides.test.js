import {wait} from '../fakes/user';
import {
  SAVE_MS,
  activate,
  launch,
  openCanvas,
  paths,
  says,
  scribble,
  tap,
} from './app';

test('ink moves with a reordered slide, and deleting it asks first', async () => {
  await openCanvas();
  await scribble();
  const first = paths();
  await tap('Slides', 'Blackboard');
  await scribble(200);
  await scribble(250);
  await tap('Move slide earlier');
  expect(says('1 / 2')).toBe(true);
  expect(paths()).toHaveLength(2);
  await tap('Delete slide');
  expect(says('Delete this slide and its ink?')).toBe(true);
  expect(paths()).toHaveLength(2);
  await tap('Delete');
  expect(says(/\d \/ \d/)).toBe(false);
  await wait(SAVE_MS);
  await launch();
  await activate();
  expect(paths()).toEqual(first);
});
