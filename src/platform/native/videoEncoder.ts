import { createVideoThumbnail, Video } from 'react-native-compressor';
import type { VideoEncoder } from '../VideoEncoder';
import { convertPathToUri, convertUriToPath } from './fileUri';

export const nativeVideoEncoder: VideoEncoder = {
  encode(path, { maxSidePixels, signal, onProgress }) {
    return new Promise((resolve, reject) => {
      function cancelJob(cancellationId: string): void {
        Video.cancelCompression(cancellationId);
        // On Android, a job cancelled while it copies the audio track never settles.
        reject(new Error(`encoding of path ${path} was cancelled`));
      }

      Video.compress(
        convertPathToUri(path),
        {
          compressionMethod: 'auto',
          maxSize: maxSidePixels,
          // A file at or under this size is returned as it is, with its codec and its location.
          minimumFileSizeForCompress: 0,
          progressDivider: 1,
          getCancellationId: (id) => signal.addEventListener('abort', () => cancelJob(id)),
        },
        onProgress,
      ).then((uri) => resolve(convertUriToPath(uri)), reject);
    });
  },

  async createThumbnail(path) {
    const thumbnail = await createVideoThumbnail(convertPathToUri(path));
    return convertUriToPath(thumbnail.path);
  },
};
