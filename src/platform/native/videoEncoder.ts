import { createVideoThumbnail, Video } from 'react-native-compressor';
import type { VideoEncoder } from '../VideoEncoder';
import { convertPathToUri, convertUriToPath } from './fileUri';

export const nativeVideoEncoder: VideoEncoder = {
  async encode(path, { maxSidePixels, signal, onProgress }) {
    const uri = await Video.compress(
      convertPathToUri(path),
      {
        compressionMethod: 'auto',
        maxSize: maxSidePixels,
        // A file at or under this size is returned as it is, with its codec and its location.
        minimumFileSizeForCompress: 0,
        progressDivider: 1,
        getCancellationId: (id) =>
          signal.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    );
    return convertUriToPath(uri);
  },

  async createThumbnail(path) {
    const thumbnail = await createVideoThumbnail(convertPathToUri(path));
    return convertUriToPath(thumbnail.path);
  },
};
