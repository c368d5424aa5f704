import {isTextField, listen, stopAll} from './web/listen';

const MODIFIERS = ['ctrl', 'meta', 'shift', 'alt'];

let shiftHeld = false;

function noteShift(event) {
  shiftHeld = Boolean(event.shiftKey);
}

listen(
  window,
  {keydown: noteShift, keyup: noteShift, pointerdown: noteShift},
  {capture: true},
);
listen(window, {blur: noteShift});

export const isShiftHeld = () => shiftHeld;

// The listener's answer decides, so nothing is claimed ahead.
export function claimKeys() {}

export function watchKeys(listener) {
  function report(event) {
    if (event.defaultPrevented || event.isComposing || event.repeat) return;
    const {key, code} = event;
    const modifiers = MODIFIERS.filter((name) => event[`${name}Key`]);
    if (listener({key, code, modifiers})) event.preventDefault();
  }
  const outsideFields = (event) => {
    if (!isTextField(event.target)) report(event);
  };
  const escapeFromField = (event) => {
    if (event.key === 'Escape' && isTextField(event.target)) report(event);
  };
  return stopAll(
    listen(window, {keydown: outsideFields}),
    // A TextInput stops its keys from bubbling.
    listen(window, {keydown: escapeFromField}, {capture: true}),
  );
}
