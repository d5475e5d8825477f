import Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';
import { convertPathToUri } from './fileUri';

export const nativeShareSheet: ShareSheet = {
  async shareFile(path) {
    const { success } = await Share.open({
      url: convertPathToUri(path),
      type: 'application/octet-stream',
      failOnCancel: false,
    });
    return success;
  },
};
