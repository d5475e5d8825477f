import { useEffect, useState } from 'react';
import { removeTemporaryFiles } from '../../../data/media/attachMedia';
import { getTemporaryDirectory } from '../../../data/mediaFiles';
import { useServices } from '../../../shared/contexts';

/** Returns a function that creates the screen's own directory, which goes with the screen. */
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
