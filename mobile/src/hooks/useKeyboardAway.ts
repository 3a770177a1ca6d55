import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** Closes the keyboard as a sheet or a dialog is shown, which would otherwise open behind it. */
export function useKeyboardAway(shown: boolean): void {
  useLayoutEffect(() => {
    if (shown) Keyboard.dismiss();
  }, [shown]);
}
