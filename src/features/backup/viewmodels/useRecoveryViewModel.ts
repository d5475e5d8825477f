import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices } from '../../../shared/contexts';
import { recoverFromBackup } from '../services/recoverFromBackup';
import { type RestoreFlow, useRestoreFlow } from './useRestoreFlow';

interface RecoveryViewModel {
  flow: RestoreFlow;
  recover: () => void;
  /** Does nothing while the database is being replaced. */
  close: () => void;
}

/** `onRestart` starts the app again, on whatever database the phone then has. */
export function useRecoveryViewModel(onRestart: () => void): RecoveryViewModel {
  const services = useServices();
  const flow = useRestoreFlow();

  function close(): void {
    if (flow.state.phase !== 'restoring') {
      onRestart();
    }
  }

  // Outside the navigator, Android's Back would otherwise exit the app.
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }
  });

  return {
    flow,
    recover: () => flow.applyBackup((backup) => recoverFromBackup(services, backup)),
    close,
  };
}
