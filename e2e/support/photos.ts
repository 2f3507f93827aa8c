import type { Page } from '@playwright/test';

import { pressButton } from './actions';

/** Answers "Choose from library" in the open sheet with a file that holds `bytes`. */
export async function chooseFromLibrary(page: Page, bytes: Uint8Array) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) });
}
