import {NativeEventEmitter, NativeModules} from 'react-native';

// The shells spell each key press the same way and look it up.
const claimName = ({key, mod, shift, alt}) =>
  [mod && 'mod', shift && 'shift', alt && 'alt', key].filter(Boolean).join('+');

export function claimKeys(combos) {
  const all = combos === 'all';
  NativeModules.KeyEvents.claim(all ? [] : combos.map(claimName), all);
}

// A shell cannot wait for the listener's answer: the claim alone decides.
export function watchKeys(listener) {
  const events = new NativeEventEmitter(NativeModules.KeyEvents);
  const subscription = events.addListener('keyCombo', listener);
  return () => subscription.remove();
}

export const isShiftHeld = () => NativeModules.KeyEvents.isShiftHeld();
