import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_WINDOW_WIDTH = 370;

/** Whether a dose's lines have room for a second item, at the current text size. */
export function useWideWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WINDOW_WIDTH;
}
