import type { DocumentPickerService } from '@/services/document-picker-service';

import { FakePicker } from './fake-picker';

export class FakeDocumentPickerService extends FakePicker implements DocumentPickerService {
  pickDocument = (): Promise<string | null> => this.pickFile();
}
