import type { ReactElement } from 'react';
import { SheetProvider } from '../shared/components/sheets/SheetProvider';
import { ToastProvider } from '../shared/components/ToastProvider';
import { ShopStoreContext } from '../shared/contexts';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { SplashView } from './SplashView';
import { StartupFailureScreen } from './StartupFailureScreen';
import { usePendingLink } from './usePendingLink';
import { useStartup } from './useStartup';

export function StartupGate(): ReactElement {
  const { startup, restart } = useStartup();
  const pendingLink = usePendingLink();
  if (startup.status === 'loading') {
    return <SplashView />;
  }

  return (
    <RenderErrorBoundary>
      <ShopStoreContext value={startup.status === 'ready' ? startup.store : null}>
        <ToastProvider>
          <SheetProvider>
            {startup.status === 'ready' ? (
              <RootNavigator pendingLink={pendingLink} />
            ) : (
              <StartupFailureScreen failure={startup.failure} onRestart={restart} />
            )}
          </SheetProvider>
        </ToastProvider>
      </ShopStoreContext>
    </RenderErrorBoundary>
  );
}
