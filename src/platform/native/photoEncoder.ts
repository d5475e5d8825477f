import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { PhotoEncoder } from '../PhotoEncoder';
import { convertPathToUri, convertUriToPath } from './fileUri';

const JPEG_QUALITY = 0.82;

// Loading applies the EXIF orientation to the pixels (ImageFixOrientationTransformer on iOS, Glide
// on Android), and saving encodes the bare bitmap, so no EXIF tag of the source is carried over.
export const nativePhotoEncoder: PhotoEncoder = {
  async encode(path, getTargetSize) {
    const context = ImageManipulator.manipulate(convertPathToUri(path));
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      original = await context.renderAsync();
      const targetSize = getTargetSize({ width: original.width, height: original.height });
      resized = await context.resize(targetSize).renderAsync();
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return convertUriToPath(uri);
    } finally {
      // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
      original?.release();
      resized?.release();
      context.release();
    }
  },
};
