import {PointerType} from 'react-native-gesture-handler';

import {isShiftHeld} from '../keys';
import {isIos} from './platform';

const KINDS = {[PointerType.STYLUS]: 'pen', [PointerType.MOUSE]: 'mouse'};
const UNKNOWN_PRESSURE = 0.5;

/** Turns the callbacks of gesture-handler into pointer events for `report`. */
export function trackPointers(report) {
  const pointers = new Map();
  let hasBegun = false;
  let early = [];
  let pressure = UNKNOWN_PRESSURE;

  const send = (phase, {id, kind, x, y, absoluteX, absoluteY}) =>
    report({
      phase,
      id,
      kind,
      x,
      y,
      pageX: absoluteX,
      pageY: absoluteY,
      t: performance.now(),
      pressure: kind === 'pen' ? pressure : undefined,
      shift: isShiftHeld(),
    });

  function land(touch, pointerType) {
    // The type is the event's, not the touch's, but there is only one pen.
    const named = KINDS[pointerType];
    const isTaken = [...pointers.values()].some(({kind}) => kind === named);
    const pointer = {...touch, kind: named && !isTaken ? named : 'touch'};
    pointers.set(touch.id, pointer);
    send('down', pointer);
  }

  function landEarly(pointerType) {
    hasBegun = true;
    early.splice(0).forEach((touch) => land(touch, pointerType));
  }

  function follow(phase, touches) {
    touches.forEach((touch) => {
      if (!pointers.has(touch.id)) return;
      const pointer = {...pointers.get(touch.id), ...touch};
      if (phase === 'move') pointers.set(touch.id, pointer);
      else pointers.delete(touch.id);
      send(phase, pointer);
    });
  }

  // Android reports the touches of every mouse button, but begins for one.
  const isAndroidMouse = ({pointerType}) =>
    !isIos && pointerType === PointerType.MOUSE;

  const followAs = (phase) => (event) => {
    if (early.length && !isAndroidMouse(event)) landEarly(event.pointerType);
    if (phase === 'up') early = [];
    follow(phase, event.changedTouches);
  };

  function notePressure({stylusData}) {
    // A pencil without a sensor gives NaN on iOS.
    if (stylusData?.pressure >= 0) pressure = Math.min(1, stylusData.pressure);
  }

  function cancelAll() {
    hasBegun = false;
    early = [];
    follow('cancel', [...pointers.values()]);
    pressure = UNKNOWN_PRESSURE;
  }

  return {
    cancelAll,
    secondary(event) {
      if (!isAndroidMouse(event)) return;
      send('secondary', {...event, id: 0, kind: 'mouse'});
    },
    panCallbacks: {
      // The first touch waits for the onBegin that follows at once: only that
      // has its pressure and, on Android, its type.
      onTouchesDown({changedTouches, pointerType}) {
        if (hasBegun) changedTouches.forEach((one) => land(one, pointerType));
        else early.push(...changedTouches);
      },
      onBegin(event) {
        notePressure(event);
        landEarly(event.pointerType);
      },
      onUpdate: notePressure,
      onTouchesMove: followAs('move'),
      onTouchesUp: followAs('up'),
      onTouchesCancel(event) {
        early = [];
        // Releasing the button ends Android's pan before the touch lifts.
        follow(isAndroidMouse(event) ? 'up' : 'cancel', event.changedTouches);
      },
      onFinalize: cancelAll,
    },
  };
}
