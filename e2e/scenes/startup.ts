import { buildSampleShop } from '../../dev/samples/sampleShop';
import { chooseFile, createBackupFile } from '../support/backup';
import type { Scene } from '../support/scene';
import { getButton } from '../support/test';

export const startupScenes: Scene[] = [
  { name: 'startup-newer-database', query: 'database=newer' },
  { name: 'startup-damaged-database', query: 'database=damaged' },
  {
    name: 'startup-restore',
    query: 'database=damaged',
    async open(page, t) {
      await getButton(page, t('backup.restore.title')).click();
      await chooseFile(page, t, await createBackupFile(buildSampleShop()));
      await getButton(page, t('backup.recovery.action')).waitFor();
    },
  },
];
