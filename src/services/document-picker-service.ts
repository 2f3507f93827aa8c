export interface DocumentPickerService {
  /** Returns the path of a temporary copy, which the caller deletes, or null if the user cancels. */
  pickDocument: () => Promise<string | null>;
}
