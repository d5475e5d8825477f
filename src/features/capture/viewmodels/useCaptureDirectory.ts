import { useEffect, useState } from 'react';
import { removeTemporaryFiles } from '../../../data/media/removeTemporaryFiles';
import { getTemporaryDirectory } from '../../../data/mediaFiles';
import { useServices } from '../../../shared/contexts';

/** Returns a function that creates a temporary directory, which is removed on unmount. */
export function useCaptureDirectory(): () => Promise<string> {
  const { fileStore, device } = useServices();
  const [directory] = useState(() => `${getTemporaryDirectory(fileStore)}/${device.createId()}`);

  useEffect(
    () => () => {
      void removeTemporaryFiles(fileStore, [directory]);
    },
    [directory, fileStore],
  );

  return async () => {
    await fileStore.createDirectory(directory);
    return directory;
  };
}
