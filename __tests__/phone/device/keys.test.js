import {claimKeys, isShiftHeld, watchKeys} from '../../../lib/device/keys';
import {holdShift, install, pressKey, reset} from '../fakes/native-modules';

const undo = {key: 'z', code: 'KeyZ', modifiers: ['ctrl']};
const listener = jest.fn();
let stop;

beforeEach(() => {
  install();
  reset();
  listener.mockClear();
  stop = watchKeys(listener);
  claimKeys([
    {key: 'Z', mod: true, shift: false, alt: false},
    {key: 'E', mod: true, shift: true, alt: true},
    {key: '1'},
    {key: 'PageDown'},
    {key: 'Escape'},
  ]);
});

afterEach(() => stop());

test.each([
  ['Ctrl+Z', 'z', 'KeyZ', ['ctrl']],
  ['Command+Z', 'z', 'KeyZ', ['meta']],
  ['Ctrl+Z on a German layout', 'z', 'KeyY', ['ctrl']],
  ['Ctrl+Z on a Cyrillic layout', 'я', 'KeyZ', ['ctrl']],
  ['1 on a French layout', '&', 'Digit1', []],
  ['every modifier at once', 'E', 'KeyE', ['meta', 'shift', 'alt']],
  ["a clicker's PageDown", 'PageDown', 'PageDown', []],
])('delivers %s', (_, key, code, modifiers) => {
  pressKey({key, code, modifiers});
  expect(listener.mock.calls).toEqual([[{key, code, modifiers}]]);
});

test.each([
  ['Z without Ctrl', 'z', 'KeyZ', []],
  ['Ctrl+Shift+Z', 'Z', 'KeyZ', ['ctrl', 'shift']],
  ['Ctrl+Y on a German layout', 'y', 'KeyZ', ['ctrl']],
  ['Tab', 'Tab', 'Tab', []],
])('leaves %s to the system', (_, key, code, modifiers) => {
  expect(pressKey({key, code, modifiers})).toBe(false);
  expect(listener).not.toHaveBeenCalled();
});

test('takes every key while a shortcut is recorded, and no longer', () => {
  claimKeys('all');
  expect(pressKey({key: 'F5'})).toBe(true);
  claimKeys([{key: 'PageUp'}]);
  expect(pressKey({key: 'F5'})).toBe(false);
  expect(pressKey(undo)).toBe(false);
});

test('only Escape gets past a text field', () => {
  pressKey({...undo, typing: true});
  pressKey({key: 'Escape', typing: true});
  expect(listener.mock.calls.map(([{key}]) => key)).toEqual(['Escape']);
});

test('a stopped listener hears nothing', () => {
  stop();
  pressKey(undo);
  expect(listener).not.toHaveBeenCalled();
});

test('follows the Shift key', () => {
  holdShift(true);
  expect(isShiftHeld()).toBe(true);
  holdShift(false);
  expect(isShiftHeld()).toBe(false);
});
