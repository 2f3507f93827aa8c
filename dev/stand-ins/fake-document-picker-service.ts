import type { DocumentPickerService, PickedDocument } from '@/services/document-picker-service';

import { FakePicker } from './fake-picker';

export class FakeDocumentPickerService extends FakePicker implements DocumentPickerService {
  selectedName = 'planner.zip';

  pickDocument = async (): Promise<PickedDocument | null> => {
    const path = await this.pickFile();
    return path === null ? null : { path, name: this.selectedName };
  };
}
