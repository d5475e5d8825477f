import { useCallback, useEffect, useState } from 'react';
import { type OpenShop, openShop } from '../data/loadShopStore';
import { NewerDatabaseError } from '../data/migrations';
import type { ShopStore } from '../data/ShopStore';
import { isStorageFullError } from '../data/storageErrors';
import type { Database } from '../platform/Database';
import { useServices } from '../shared/contexts';
import { loadFonts } from '../shared/theme/fonts';

export type StartupFailure = 'newerVersion' | 'storageFull' | 'unreadable';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; store: ShopStore }
  | { status: 'failed'; failure: StartupFailure };

/**
 * Android keeps the JavaScript runtime when it recreates the activity, and a second open throws.
 * A new mount therefore waits for the previous one to close its connection.
 */
const pendingCloseByDatabase = new WeakMap<Database, Promise<void>>();

async function closeShop(shop: OpenShop | undefined): Promise<void> {
  // An empty commit resolves after the queued ones, such as the save of an unmounted editor.
  await shop?.store.commit(() => ({}));
  shop?.close();
}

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
      await pendingCloseByDatabase.get(services.database);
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
    return () => {
      pendingCloseByDatabase.set(services.database, shopPromise.then(closeShop));
    };
  }, [attemptIndex, services]);

  const restart = useCallback(() => {
    setStartup({ status: 'loading' });
    setAttemptIndex((index) => index + 1);
  }, []);

  return { startup, restart };
}
