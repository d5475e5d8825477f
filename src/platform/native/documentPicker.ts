import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../DocumentPicker';
import { nativeFileStore } from './fileStore';
import { convertPathToUri, convertUriToPath } from './fileUri';

const LOCAL_COPY_FILE_NAME = 'picked-document';

function convertCancelToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/**
 * keepLocalCopy writes into a new cache directory with a random name, which it reports only on
 * success. Searching for the file name also finds the partial copy of a failed or killed call.
 */
async function removeLocalCopyDirectories(): Promise<void> {
  const { cacheDirectory } = nativeFileStore;
  for (const name of await nativeFileStore.listFileNames(cacheDirectory)) {
    const directory = `${cacheDirectory}/${name}`;
    if ((await nativeFileStore.getByteCount(`${directory}/${LOCAL_COPY_FILE_NAME}`)) !== null) {
      await nativeFileStore.remove(directory);
    }
  }
}

async function copyDocument(uri: string, targetPath: string): Promise<void> {
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    await removeLocalCopyDirectories();
    throw new Error(`keepLocalCopy failed: ${result.copyError}`);
  }
  const localPath = convertUriToPath(result.localUri);
  try {
    await nativeFileStore.move(localPath, targetPath);
  } finally {
    await nativeFileStore.remove(localPath.slice(0, localPath.lastIndexOf('/')));
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  removePartialCopies: removeLocalCopyDirectories,

  async pickDocument() {
    const [document] = (await pick().catch(convertCancelToNull)) ?? [];
    if (!document) {
      return null;
    }
    return {
      name: document.name,
      byteCount: document.size,
      copyToPath: (targetPath) => copyDocument(document.uri, targetPath),
    };
  },

  async saveDocument(path) {
    const results = await saveDocuments({
      sourceUris: [convertPathToUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType: 'application/octet-stream',
      copy: true,
    }).catch(convertCancelToNull);
    if (results?.[0].error) {
      throw new Error(`saveDocuments failed: ${results[0].error}`);
    }
    return results !== null;
  },
};
