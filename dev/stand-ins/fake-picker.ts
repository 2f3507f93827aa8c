import type { FakeFileSystemService } from './fake-file-system-service';

/** What both pickers share: the user's selection, and the copy that it leaves in the cache. */
export class FakePicker {
  /** The contents of the file that the user selects. Null cancels the picker. */
  selectedBytes: Uint8Array | null = null;
  private readonly fileSystem: FakeFileSystemService;

  constructor(fileSystem: FakeFileSystemService) {
    this.fileSystem = fileSystem;
  }

  /** The preview replaces this with a file input. */
  readSelection = async (): Promise<Uint8Array | null> => this.selectedBytes;

  protected async pickFile(): Promise<string | null> {
    const bytes = await this.readSelection();
    return bytes === null ? null : this.copyToCache(bytes);
  }

  protected copyToCache(bytes: Uint8Array): string {
    const path = `${this.fileSystem.cacheDirectory}/picker/${crypto.randomUUID()}`;
    this.fileSystem.setBytes(path, bytes);
    return path;
  }
}
