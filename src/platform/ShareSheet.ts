export interface ShareSheet {
  /**
   * Offers the file at `path`, which must be in the cache directory, to other apps. False when the
   * user cancels. On Android the chosen app may read the file after the promise has resolved.
   */
  shareFile(path: string): Promise<boolean>;
}
