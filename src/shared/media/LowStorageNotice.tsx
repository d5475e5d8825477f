import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOW_STORAGE_BYTE_COUNT } from '../../domain/media';
import { Notice } from '../components/Notice';
import { useServices } from '../contexts';
import { useIsScreenActive } from '../hooks/useIsScreenActive';

/** Checks on mounting and whenever the user returns, since they may have freed space meanwhile. */
export function LowStorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const isScreenActive = useIsScreenActive();
  const [isLow, setIsLow] = useState(false);

  useEffect(() => {
    async function checkFreeSpace(): Promise<void> {
      const freeByteCount = await fileStore.getFreeByteCount().catch(() => Infinity);
      const isNowLow = freeByteCount < LOW_STORAGE_BYTE_COUNT;
      if (isNowLow !== isLow) {
        setIsLow(isNowLow);
      }
    }
    if (isScreenActive) {
      void checkFreeSpace();
    }
  }, [fileStore, isScreenActive, isLow]);

  return isLow ? <Notice tone="danger" icon="hard-drive" message={t('media.lowStorage')} /> : null;
}
