import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/**
 * Closes the keyboard when a screen opens. The screen under a sheet stays attached, so its input
 * would keep focus and receive keystrokes. Render it before the screen's content: its effect must
 * run before an `autoFocus` input takes focus.
 */
export function KeyboardDismissal(): null {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return null;
}
