import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import type { Gallery, GalleryFile } from '../Gallery';
import { convertUriToPath } from './fileUri';

function convertAsset({ uri = '', duration }: Asset): GalleryFile {
  // Both systems set `duration` on videos only, whereas `type` can be absent.
  return {
    kind: duration === undefined ? 'photo' : 'video',
    path: convertUriToPath(uri),
    durationSec: duration ?? null,
  };
}

export const nativeGallery: Gallery = {
  async pickFiles(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    return assets.map(convertAsset);
  },
};
