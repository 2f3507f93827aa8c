export interface ShareSheetService {
  /**
   * Resolves when the sheet closes, also if the user cancelled. The receiving app can read the file
   * after that, so leave it to a later purge.
   */
  shareFile: (path: string, mimeType: string) => Promise<void>;
}
