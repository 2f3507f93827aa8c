export interface PickedDocument {
  /** A temporary copy, which the caller deletes. */
  path: string;
  /** The name that the user saw in the picker. It is for display, and never part of a path. */
  name: string;
}

export interface DocumentPickerService {
  /** Resolves to null if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}
