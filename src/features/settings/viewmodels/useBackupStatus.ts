import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsForeground } from '../../../shared/hooks/useIsForeground';
import { useFormatters } from '../../../shared/i18n/useFormatters';

const DAY_MS = 24 * 60 * 60 * 1000;
/** An older backup is shown by its date. */
const MAX_RELATIVE_DAY_COUNT = 28;

/** The local calendar date of `date` in days since the epoch, unaffected by daylight saving. */
function getEpochDay(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Read again whenever the screen comes into view, since a tab can stay mounted for days. */
function useCurrentEpochDay(): number {
  const isForeground = useIsForeground();
  const [epochDay, setEpochDay] = useState(() => getEpochDay(new Date()));
  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        setEpochDay(getEpochDay(new Date()));
      }
    }, [isForeground]),
  );
  return epochDay;
}

/** "Last backup 3 days ago". */
export function useBackupStatus(lastBackupAt: string | null): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentEpochDay = useCurrentEpochDay();
  if (lastBackupAt === null) {
    return t('settings.backup.never');
  }

  const dayCount = currentEpochDay - getEpochDay(new Date(lastBackupAt));
  if (dayCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) {
    return t('settings.backup.last', { date: formatDate(lastBackupAt) });
  }
  if (dayCount > 1) {
    return t('settings.backup.daysAgo', { dayCount });
  }
  return t(dayCount === 0 ? 'settings.backup.today' : 'settings.backup.yesterday');
}
