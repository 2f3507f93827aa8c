import type {
  ImagePickerService,
  ImagePickResult,
  ImageSource,
} from '@/services/image-picker-service';

import { FakePicker } from './fake-picker';

export class FakeImagePickerService extends FakePicker implements ImagePickerService {
  permissions: Record<ImageSource, 'granted' | 'denied'> = {
    camera: 'granted',
    library: 'granted',
  };
  private pendingImagePath: string | null = null;

  pickImage = async (source: ImageSource): Promise<ImagePickResult> => {
    if (this.permissions[source] === 'denied') {
      return { status: 'denied' };
    }
    const path = await this.pickFile();
    return path === null ? { status: 'cancelled' } : { status: 'picked', path };
  };

  getPendingImagePath = async (): Promise<string | null> => {
    const path = this.pendingImagePath;
    this.pendingImagePath = null;
    return path;
  };

  /** Simulates a pick that completed after Android had stopped the app. */
  setPendingImage(bytes: Uint8Array): void {
    this.pendingImagePath = this.copyToCache(bytes);
  }
}
