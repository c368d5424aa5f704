import {wait} from '../fakes/user';
import {
  SAVE_MS,
  activate,
  has,
  key,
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

test('Escape closes a question or a palette before anything beneath it', async () => {
  await openCanvas();
  await tap('Slides', 'Blackboard');
  await scribble();
  await tap('Delete slide');
  await key('Escape');
  expect(says('Delete this slide and its ink?')).toBe(false);
  expect(paths()).toHaveLength(1);
  await tap('Close slides', 'Mini', 'Border color');
  expect(has('Blue')).toBe(true);
  await key('Escape');
  expect(has('Blue')).toBe(false);
  expect(has('Close canvas')).toBe(true);
});
