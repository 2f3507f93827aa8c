import { buildJpeg } from '../../test/build-jpeg';
import { openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';
import { chooseFromLibrary } from '../support/photos';

test('first photo', async ({ page }) => {
  await openApp(page, { camera: 'denied', disk: 'full' });
  await pressButton(page, 'I understand');
  await openTab(page, 'Log');
  await openTab(page, 'Photos');
  await captureScreen(page, 'photos-empty');
  await pressButton(page, 'Add a photo');
  await captureScreen(page, 'add-photo');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'add-photo-denied');
  await chooseFromLibrary(page, Buffer.from('not an image'));
  await captureScreen(page, 'add-photo-unreadable');
  await chooseFromLibrary(page, buildJpeg());
  await captureScreen(page, 'add-photo-disk-full');
  await page.evaluate(() => window.preview.setOptions({ disk: 'free' }));
  await chooseFromLibrary(page, buildJpeg(800, 600));
  await captureScreen(page, 'photos-first');
  await pressButton(page, 'Add: Photo');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await chooserPromise;
  await captureScreen(page, 'add-photo-in-progress');
});

test('a picker that fails', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/add-photo' });
  await page.evaluate(() => {
    // The app logs this failure, and a logged error fails the test.
    console.error = () => {};
    window.preview.services.imagePicker.readSelection = () =>
      Promise.reject(new Error('No camera.'));
  });
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'add-photo-failed');
});

test('photos', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/log' });
  await openTab(page, 'Photos');
  await captureScreen(page, 'photos');
  await pressButton(page, 'Photo, Jan 4, 2027');
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, /^Monday, Jan 4/);
  await captureScreen(page, 'photo-details');
  await pressButton(page, 'Close');
  await pressButton(page, 'Compare');
  await captureScreen(page, 'compare');
  await pressButton(page, /^Change the photo of Sep/);
  await captureScreen(page, 'compare-chooser');
});

test('photos with long notes, no weights and a missing file', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/log' });
  await page.evaluate(() => {
    const { fileSystem } = window.preview.services;
    return fileSystem.deletePath(fileSystem.listPaths(fileSystem.photoDirectory)[0]);
  });
  await openTab(page, 'Photos');
  await pressButton(page, 'Photo, Jan 7, 2027');
  await captureScreen(page, 'photo-viewer-missing-file');
  await pressButton(page, 'Compare');
  await captureScreen(page, 'compare-no-weights');
});

test('editing and deleting a photo with a long note', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/log' });
  await openTab(page, 'Photos');
  await pressButton(page, 'Photo, Jan 7, 2027');
  await pressButton(page, /^Thursday, Jan 7/);
  await captureScreen(page, 'photo-details-long-note');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'photo-delete');
});
