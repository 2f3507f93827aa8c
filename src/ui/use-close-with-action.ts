import { useCloseScreen } from './use-close-screen';
import { useFocusCheck } from './use-focus-check';

/** Returns a function that closes the calling screen and then runs `action`, at most once. */
export function useCloseWithAction(): (action: () => void) => void {
  const hasFocus = useFocusCheck();
  const closeScreen = useCloseScreen();

  return (action) => {
    // The screen has lost focus by the second tap of a double tap.
    if (hasFocus()) {
      closeScreen();
      action();
    }
  };
}
