import { useNavigationContainerRef, useRoute } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that tells whether the calling screen is on top. Unlike
 * `navigation.isFocused`, it is correct straight after a navigation action, before the next render.
 */
export function useFocusCheck(): () => boolean {
  const container = useNavigationContainerRef();
  const { key } = useRoute();

  return useCallback(() => {
    const currentRoute = container.getCurrentRoute() as { key: string } | undefined;
    return currentRoute?.key === key;
  }, [container, key]);
}
