import type { FileSystemService } from '@/services/file-system-service';
import type { ImageCompressorService } from '@/services/image-compressor-service';

const JPEG_SIGNATURE = [0xff, 0xd8];

/** Returns a JPEG unchanged, metadata included, and rejects any other file. It does not resize. */
export class FakeImageCompressorService implements ImageCompressorService {
  readonly requestedEdgeLengths: number[] = [];
  private readonly fileSystem: FileSystemService;

  constructor(fileSystem: FileSystemService) {
    this.fileSystem = fileSystem;
  }

  compressImage = async (path: string, maxEdgeLength: number): Promise<Uint8Array> => {
    this.requestedEdgeLengths.push(maxEdgeLength);
    const bytes = await this.fileSystem.readBytes(path);
    if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
      throw new Error(`Cannot decode "${path}"; expected a JPEG.`);
    }
    return bytes;
  };
}
