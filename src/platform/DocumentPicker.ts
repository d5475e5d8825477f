export interface PickedDocument {
  name: string | null;
  /** Null when the document's provider does not say. */
  byteCount: number | null;
  /** Copies the document to `targetPath`, which must not exist. Call it at most once. */
  copyToPath(targetPath: string): Promise<void>;
}

/** The system's dialogs for files outside the app. Only one can be open at a time. */
export interface DocumentPicker {
  /** Offers files of any type. Null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies the file at `path` to a directory that the user picks. False when the user cancels. */
  saveDocument(path: string): Promise<boolean>;
  /** Removes the partial copy that `copyToPath` leaves when the app is killed. Call it at launch. */
  removePartialCopies(): Promise<void>;
}
