import { screen } from '@testing-library/react-native';

import { saveMetricEntry } from '@/db/metric-entries';
import { listPhotos, savePhoto } from '@/db/photos';

import { buildJpeg } from '../../../test/build-jpeg';
import { buildMetricEntry, buildPhoto } from '../../../test/build-log-entries';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  moveClock,
  openTab,
  pressButton,
} from '../../../test/screen-actions';

const PHOTO_DATES = ['2026-12-01', '2026-12-20', '2027-01-08'];

async function startWithPhotos(dates = PHOTO_DATES) {
  const app = await createOnboardedApp({ locale: { usesMetricSystem: true } });
  for (const date of dates) {
    const photo = buildPhoto({ date });
    app.services.fileSystem.setBytes(`/documents/photos/${photo.fileName}`, buildJpeg());
    app.commitWrite(savePhoto, photo);
  }
  app.commitWrite(saveMetricEntry, buildMetricEntry({ date: '2026-12-03', valueSI: 84.2 }));
  app.commitWrite(saveMetricEntry, buildMetricEntry({ date: '2027-01-08', valueSI: 82 }));
  await renderApp(app, '/log');
  await openTab('Photos');
  return app;
}

describe('adding', () => {
  async function openAddSheet(options = {}) {
    const app = await startApp({ path: '/day/2027-01-04', ...options });
    app.services.imagePicker.selectedBytes = buildJpeg();
    await pressButton('Photo');
    return app;
  }

  it('adds one photo to the chosen day on a double tap', async () => {
    const { database } = await openAddSheet();

    await doublePressButton('Take a photo');

    expect(listPhotos(database, 10)).toMatchObject([{ date: '2027-01-04' }]);
  });

  it('links to the system settings if the permission is denied', async () => {
    const { services } = await openAddSheet();
    services.imagePicker.permissions.camera = 'denied';

    await pressButton('Take a photo');
    await pressButton('Open Settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  it('can pick again after a cancelled pick', async () => {
    const { services, database } = await openAddSheet();
    services.imagePicker.selectedBytes = null;
    await pressButton('Choose from library');

    services.imagePicker.selectedBytes = buildJpeg();
    await pressButton('Choose from library');

    expect(listPhotos(database, 10)).toHaveLength(1);
  });

  it('reports an unreadable image', async () => {
    const { services } = await openAddSheet();
    services.imagePicker.selectedBytes = new Uint8Array([1, 2, 3]);

    await pressButton('Choose from library');

    expect(screen.getByText(/image can’t be read/)).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    const { services } = await openAddSheet();
    services.fileSystem.freeByteCount = 0;

    await pressButton('Choose from library');

    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  });

  it('leaves no file if the trial has ended meanwhile', async () => {
    const app = await openAddSheet({ isPurchased: false });
    await moveClock(app, '2027-01-23T09:41');

    await pressButton('Take a photo');

    expect(app.services.fileSystem.listPaths()).toEqual([]);
  });

  it('recovers at launch a pick that a restart interrupted', async () => {
    const app = await createOnboardedApp();
    app.services.imagePicker.setPendingImage(buildJpeg());

    await renderApp(app);

    expect(screen.getByRole('heading', { name: 'Photo details' })).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it.each([
    ['Older photo', 'Photo of Tuesday, Dec 1'],
    ['Newer photo', 'Photo of Friday, Jan 8'],
  ])('moves with "%s"', async (buttonName, expectedLabel) => {
    await startWithPhotos();
    await pressButton('Photo, Dec 20, 2026');

    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows an edited date and note', async () => {
    await startWithPhotos();
    await pressButton('Photo, Dec 20, 2026');

    await pressButton(/Add a note/);
    await fillField('Date', '2026-11-15');
    await fillField('Note', 'Front');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Nov 15, 2026, Front' })).toBeOnTheScreen();
  });

  describe('deleting', () => {
    async function deleteNewestPhoto() {
      await pressButton('Photo, Jan 8, 2027');
      await pressButton('Delete photo');
      await pressButton('Delete');
    }

    it('removes the file', async () => {
      const { services } = await startWithPhotos(['2026-12-20', '2027-01-08']);

      await deleteNewestPhoto();

      expect(services.fileSystem.listPaths()).toEqual(['/documents/photos/photo-2026-12-20.jpg']);
    });

    it('continues with the next photo', async () => {
      await startWithPhotos();

      await deleteNewestPhoto();

      expect(screen.getByLabelText('Photo of Sunday, Dec 20')).toBeOnTheScreen();
    });

    it('closes the viewer after the last photo', async () => {
      await startWithPhotos(['2027-01-08']);

      await deleteNewestPhoto();

      expect(screen.getByText('No photos yet')).toBeOnTheScreen();
    });
  });
});

describe('Compare', () => {
  beforeEach(async () => {
    await startWithPhotos();
    await pressButton(/^Compare/);
  });

  it('starts with the oldest and the newest photo', () => {
    expect(screen.getByLabelText('38 days apart')).toBeOnTheScreen();
  });

  it('states the change between the nearest weights', () => {
    expect(screen.getByLabelText('Down 2.2 kg in weight')).toBeOnTheScreen();
  });

  describe('with a photo that has no weight within a week', () => {
    beforeEach(async () => {
      await pressButton('Change the photo of Dec 1, 2026');
      await pressButton('Photo, Dec 20, 2026');
    });

    it('counts the days from that photo', () => {
      expect(screen.getByLabelText('19 days apart')).toBeOnTheScreen();
    });

    it('states no weight change', () => {
      expect(screen.queryByLabelText(/in weight$/)).not.toBeOnTheScreen();
    });
  });
});
