import type { Page } from '@playwright/test';

// Covers writing the five-year sample on a busy machine.
const LAUNCH_TIMEOUT_MS = 60_000;

interface OpenAppOptions {
  path?: string;
  /** Without a sample, a new browser context shows the first launch. */
  sample?: 'design' | 'five-years' | 'long-names' | 'largest-cycle' | 'empty';
  /** The local date-time at which the clock is stopped. */
  now?: string;
  zone?: string;
  locale?: string;
  persist?: 'off';
  [urlParameter: string]: string | undefined;
}

/** Opens the preview at `path`, with every other option as a URL parameter, and awaits a screen. */
export async function openApp(page: Page, options: OpenAppOptions = {}) {
  const {
    path = '/',
    now = '2027-01-08T09:41',
    zone = 'America/New_York',
    locale = 'en-US',
    ...otherParameters
  } = options;
  const [pathname, routeQuery] = path.split('?');
  const query = new URLSearchParams(routeQuery);
  for (const [name, value] of Object.entries({ now, zone, locale, ...otherParameters })) {
    if (value !== undefined) {
      query.set(name, value);
    }
  }

  await page.goto(`${pathname}?${query}`);

  const screenContent = page.getByRole('heading').or(page.getByRole('button'));
  await screenContent.first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}
