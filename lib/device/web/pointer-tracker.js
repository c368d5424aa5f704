import {isTextField, listen} from './listen';
import {keepNextTap} from './next-tap';

const BUTTON = {middle: 1, secondary: 2};
// By deltaMode: pixels, lines and pages.
const WHEEL_POINTS = [1, 16, 400];
const ZOOM_PER_POINT = 0.01;
// A mouse wheel's notch is many times a trackpad pinch's step.
const ZOOM_STEP_LIMIT = 25;

function sampleOf(phase, event, {id, kind, origin}) {
  return {
    phase,
    id,
    kind,
    x: event.clientX - origin.left,
    y: event.clientY - origin.top,
    pageX: event.clientX,
    pageY: event.clientY,
    t: event.timeStamp,
    pressure: kind === 'pen' ? event.pressure : undefined,
    shift: event.shiftKey,
  };
}

function wheelOf({deltaX, deltaY, deltaMode, ctrlKey}) {
  const dx = deltaX * WHEEL_POINTS[deltaMode];
  const dy = deltaY * WHEEL_POINTS[deltaMode];
  if (!ctrlKey) return {dx, dy, zoom: 1};
  const step = Math.max(-ZOOM_STEP_LIMIT, Math.min(ZOOM_STEP_LIMIT, dy));
  return {dx: 0, dy: 0, zoom: Math.exp(-step * ZOOM_PER_POINT)};
}

/** Reports the pointers on `element`, until the result is called. */
export function trackPointers(element, report) {
  const pointers = new Map();
  let stopFollowing;

  const pointerOf = (event) => ({
    id: event.pointerId ?? 0,
    kind: event.pointerType || 'mouse',
    origin: element.getBoundingClientRect(),
  });

  function move(event) {
    const pointer = pointers.get(event.pointerId);
    if (!pointer) return;
    event.stopPropagation();
    const samples = event.getCoalescedEvents?.();
    for (const sample of samples?.length ? samples : [event]) {
      pointer.last = sampleOf('move', sample, pointer);
      report(pointer.last);
    }
  }

  function end(id, change) {
    const pointer = pointers.get(id);
    if (!pointer) return;
    pointers.delete(id);
    if (!pointers.size) stopFollowing();
    report({...pointer.last, ...change(pointer)});
  }

  // A lifted pen reports no pressure, and a cancelled pointer no place.
  const up = (event) =>
    end(event.pointerId, (pointer) => ({
      ...sampleOf('up', event, pointer),
      pressure: pointer.last.pressure,
    }));
  const cancel = (id) =>
    end(id, () => ({phase: 'cancel', t: performance.now()}));
  const cancelAll = () => [...pointers.keys()].forEach(cancel);

  function mute(event) {
    if (element.contains(event.target)) event.stopPropagation();
  }

  // Caught at the window, before React and its responder system see a move.
  const follow = () =>
    listen(
      window,
      {
        pointermove: move,
        pointerup: up,
        pointercancel: (event) => cancel(event.pointerId),
        touchmove: mute,
        mousemove: mute,
      },
      {capture: true, passive: true},
    );

  function down(event) {
    if (event.button === BUTTON.middle || isTextField(event.target)) return;
    // Of nested areas, the innermost gets the pointer.
    event.stopPropagation();
    const pointer = pointerOf(event);
    if (event.button === BUTTON.secondary) {
      report(sampleOf('secondary', event, pointer));
      return;
    }
    cancel(pointer.id);
    if (!pointers.size) stopFollowing = follow();
    pointer.last = sampleOf('down', event, pointer);
    pointers.set(pointer.id, pointer);
    if (event.isTrusted) element.setPointerCapture(pointer.id);
    report(pointer.last);
  }

  function wheel(event) {
    event.preventDefault();
    event.stopPropagation();
    report({...sampleOf('wheel', event, pointerOf(event)), ...wheelOf(event)});
  }

  function prevent(event) {
    if (event.cancelable && !isTextField(event.target)) event.preventDefault();
  }

  const stop = listen(
    element,
    {
      pointerdown: down,
      wheel,
      contextmenu: prevent,
      dragstart: prevent,
      touchend(event) {
        // The click that follows a tap would land on whatever the tap opened.
        prevent(event);
        keepNextTap();
      },
    },
    {passive: false},
  );
  return () => {
    stop();
    cancelAll();
  };
}
