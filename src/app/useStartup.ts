import { useCallback, useEffect, useState } from 'react';
import { type OpenShop, openShop } from '../data/loadShopStore';
import { NewerDatabaseError } from '../data/migrations';
import type { ShopStore } from '../data/ShopStore';
import { isStorageFullError } from '../data/storageErrors';
import { useServices } from '../shared/contexts';
import { loadFonts } from '../shared/theme/fonts';

export type StartupFailure = 'newerVersion' | 'storageFull' | 'unreadable';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; store: ShopStore }
  | { status: 'failed'; failure: StartupFailure };

function classifyFailure(error: unknown): StartupFailure {
  if (error instanceof NewerDatabaseError) {
    return 'newerVersion';
  }
  return isStorageFullError(error) ? 'storageFull' : 'unreadable';
}

export function useStartup(): { startup: StartupState; restart: () => void } {
  const services = useServices();
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    async function startApp(): Promise<OpenShop | undefined> {
      // If a font fails to load, the system font still shows the shop's data.
      const [shop] = await Promise.allSettled([openShop(services), loadFonts()]);
      if (shop.status === 'rejected') {
        setStartup({ status: 'failed', failure: classifyFailure(shop.reason) });
        return undefined;
      }
      setStartup({ status: 'ready', store: shop.value.store });
      return shop.value;
    }

    // The next launch repeats a failed cleanup.
    services.documentPicker.removePartialCopies().catch(() => undefined);
    const shopPromise = startApp();
    // Android keeps the JavaScript runtime when it recreates the activity, and a second open throws.
    return () => {
      void shopPromise.then((shop) => shop?.close());
    };
  }, [attemptIndex, services]);

  const restart = useCallback(() => {
    setStartup({ status: 'loading' });
    setAttemptIndex((index) => index + 1);
  }, []);

  return { startup, restart };
}
