import { useWideWindow } from './use-wide-window';

const MAX_NAME_LENGTH = 12;

/** Whether the site button fits beside `itemName`. Otherwise it goes under the dose's text. */
export function useInlineSiteButton(itemName: string): boolean {
  return useWideWindow() && itemName.length <= MAX_NAME_LENGTH;
}
