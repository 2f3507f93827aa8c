import type { FileSystemService } from '@/services/file-system-service';
import type { ShareSheetService } from '@/services/share-sheet-service';

import { ListenerSet } from './listener-set';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeShareSheetService implements ShareSheetService {
  readonly sharedFiles: SharedFile[] = [];
  private readonly listeners = new ListenerSet<SharedFile>();
  private readonly fileSystem: FileSystemService;

  constructor(fileSystem: FileSystemService) {
    this.fileSystem = fileSystem;
  }

  shareFile = async (path: string, mimeType: string): Promise<void> => {
    const name = path.slice(path.lastIndexOf('/') + 1);
    const file = { name, mimeType, bytes: await this.fileSystem.readBytes(path) };
    this.sharedFiles.push(file);
    this.listeners.notifyListeners(file);
  };

  addListener = this.listeners.addListener;
}
