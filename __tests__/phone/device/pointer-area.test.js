import {render, screen} from '@testing-library/react-native';

import {PointerArea, PointerRoot} from '../../../lib/device/pointer-area';
import {holdShift} from '../fakes/native-modules';
import {isIos} from '../fakes/phone';
import {touchesOn} from '../fakes/touch';

const area = (onPointer) => (
  <PointerRoot>
    <PointerArea
      testID="area"
      accessibilityLabel="Canvas"
      onPointer={onPointer}
    />
  </PointerRoot>
);

let events;
let hand;

const told = (...names) =>
  events.map((event) => names.map((name) => event[name]).join(' '));

beforeEach(() => {
  events = [];
  render(area((event) => events.push(event)));
  hand = touchesOn('area', {x: 0, y: 47});
});

test('a drag starts at the touch-down point', () => {
  hand.drag({x: 10, y: 20}, {x: 16, y: 20});
  expect(told('phase', 'x')).toEqual(['down 10', 'move 16', 'up 16']);
  expect(events[0]).toEqual({
    phase: 'down',
    id: 0,
    kind: 'touch',
    x: 10,
    y: 20,
    pageX: 10,
    pageY: 67,
    t: expect.any(Number),
    shift: false,
  });
  expect(screen.getByLabelText('Canvas').props.testID).toBe('area');
});

test.each(['touch', 'pen', 'mouse'])('a %s tap is a down and an up', (kind) => {
  hand.drag({x: 1, y: 1, kind});
  hand.drag({x: 1, y: 1});
  expect(told('phase', 'kind')).toEqual([
    `down ${kind}`,
    `up ${kind}`,
    'down touch',
    'up touch',
  ]);
});

test('fingers are followed one by one', () => {
  hand.down({id: 0, x: 0, y: 0});
  hand.down({id: 1, x: 100, y: 0});
  hand.move({id: 1, x: 110, y: 0});
  hand.up({id: 0});
  hand.cancel();
  expect(told('phase', 'id', 'x')).toEqual([
    'down 0 0',
    'down 1 100',
    'move 1 110',
    'up 0 0',
    'cancel 1 110',
  ]);
});

test('a pen has pressure, and a palm beside it is a touch without', () => {
  hand.down({x: 0, y: 0, kind: 'pen', pressure: 0.2});
  hand.down({id: 1, x: 90, y: 90});
  hand.move({x: 5, y: 0, pressure: 0.8});
  hand.up();
  expect(events[1]).toMatchObject({kind: 'touch', pressure: undefined});
  expect([events[0].pressure, events[3].pressure]).toEqual([0.2, 0.8]);
});

test('Shift is read with each event', () => {
  hand.down({x: 0, y: 0});
  holdShift(true);
  hand.move({x: 5, y: 0});
  expect(told('shift')).toEqual(['false', 'true']);
});

test('a new listener takes over mid-drag and is told of an unmount', () => {
  hand.down({x: 0, y: 0});
  const later = [];
  screen.rerender(area(({phase}) => later.push(phase)));
  hand.move({x: 5, y: 0});
  screen.unmount();
  expect(told('phase')).toEqual(['down']);
  expect(later).toEqual(['move', 'cancel']);
});

if (!isIos()) {
  test('a right click is only a secondary click', () => {
    hand.rightClick({x: 7, y: 8});
    hand.drag({x: 1, y: 1});
    expect(told('phase', 'x')).toEqual(['secondary 7', 'down 1', 'up 1']);
  });
}
