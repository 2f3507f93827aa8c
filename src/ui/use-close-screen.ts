import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { useFocusCheck } from './use-focus-check';

/** Returns a function that closes the calling screen. A second call, from a double tap, is ignored. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const hasFocus = useFocusCheck();

  return useCallback(() => {
    if (!hasFocus()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace('/');
    }
  }, [hasFocus, navigation]);
}
