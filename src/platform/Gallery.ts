export interface GalleryFile {
  kind: 'photo' | 'video';
  /** A copy that the caller owns and must remove. */
  path: string;
  durationSec: number | null;
}

export interface Gallery {
  /** Empty when the user cancels. Older Android pickers return more than `maxCount` files. */
  pickFiles(maxCount: number): Promise<GalleryFile[]>;
}
