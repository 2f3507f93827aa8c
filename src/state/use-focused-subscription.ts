import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Adds a listener, and returns the function that removes it. */
type Subscribe = (listener: () => void) => () => void;

/**
 * Calls `listener` when the screen gains focus, and on each event while it has focus. The router's
 * `useFocusEffect` would do, but it renders every component that uses it a second time on mount.
 */
export function useFocusedSubscription(subscribe: Subscribe, listener: () => void): void {
  const navigation = useNavigation();

  useEffect(() => {
    let hasFocus = false;

    function notifyIfFocused(): void {
      if (hasFocus) {
        listener();
      }
    }

    function setHasFocus(value: boolean): void {
      hasFocus = value;
      notifyIfFocused();
    }

    setHasFocus(navigation.isFocused());
    const removeFunctions = [
      subscribe(notifyIfFocused),
      navigation.addListener('focus', () => setHasFocus(true)),
      navigation.addListener('blur', () => setHasFocus(false)),
    ];
    return () => removeFunctions.forEach((removeListener) => removeListener());
  }, [listener, navigation, subscribe]);
}
