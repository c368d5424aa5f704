import {useEffect} from 'react';

import {watchBack} from '../device/system';

/** While `open`, Android's Back calls `onClose` and goes no further. */
export function useDismiss(open, onClose) {
  useEffect(() => {
    if (!open) return undefined;
    return watchBack(() => {
      onClose();
      return true;
    });
  }, [open, onClose]);
}
