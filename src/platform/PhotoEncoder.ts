export interface PixelSize {
  width: number;
  height: number;
}

export interface PhotoEncoder {
  /**
   * Writes the photo at `path` as a new upright JPEG without its metadata, and resolves with the
   * new path. `getTargetSize` receives the size of the upright photo.
   */
  encode(path: string, getTargetSize: (size: PixelSize) => PixelSize): Promise<string>;
}
