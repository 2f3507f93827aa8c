import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_WINDOW_WIDTH = 370;
const MAX_NAME_LENGTH = 12;

/** Whether the site button fits beside `itemName`. Otherwise it goes under the dose's text. */
export function useInlineSiteButton(itemName: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WINDOW_WIDTH && itemName.length <= MAX_NAME_LENGTH;
}
