import { useState } from 'react';
import type { AppSettings } from '../../../domain/records';
import { updateSettings } from '../../../domain/settings';
import { useShopStore } from '../../../shared/contexts';
import { useSaveReporter } from '../../../shared/hooks/useSaveReporter';
import { useShopState } from '../../../shared/hooks/useShopState';
import { useRootNavigation } from '../../../shared/routes';
import { useBackupStatus } from './useBackupStatus';

type SettingsSheet = 'deviceName' | 'language';

interface SettingsViewModel {
  settings: AppSettings;
  backupStatus: string;
  learnerCount: number;
  activeSheet: SettingsSheet | null;
  openSheet: (sheet: SettingsSheet) => void;
  closeSheet: () => void;
  openScreen: (routeName: 'Backup' | 'Restore' | 'LearnerList' | 'About') => void;
  renameDevice: (deviceName: string) => Promise<void>;
  selectLanguage: (language: string) => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const navigation = useRootNavigation();
  const store = useShopStore();
  const reportSave = useSaveReporter();
  const settings = useShopState((state) => state.settings);
  const backupStatus = useBackupStatus(settings.lastBackupAt);
  const learnerCount = useShopState((state) => state.learners.length);
  const [activeSheet, setActiveSheet] = useState<SettingsSheet | null>(null);

  function saveSettings(fields: Partial<AppSettings>): Promise<void> {
    return store.commit((state) => updateSettings(state, fields));
  }

  return {
    settings,
    backupStatus,
    learnerCount,
    activeSheet,
    openSheet: setActiveSheet,
    closeSheet: () => setActiveSheet(null),
    openScreen: (routeName) => navigation.navigate(routeName),
    renameDevice: (deviceName) => saveSettings({ deviceName }),
    selectLanguage: (language) => {
      setActiveSheet(null);
      void reportSave(saveSettings({ language }));
    },
  };
}
