import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { chooseTarget, openPrintScreen, openTargetSheet } from '../support/print';
import { scanText } from '../support/scan';
import type { Scene } from '../support/scene';
import { openTab } from '../support/test';

const MISSING_PROCEDURE_URL = 'procapp://p/ffffffff-ffff-4fff-8fff-ffffffffffff';
/** The parser rejects this documentation address, so the scene opens no connection. */
const NON_LOCAL_PAIR_CODE = JSON.stringify({
  t: 'pair',
  ip: '203.0.113.7',
  port: 47800,
  code: '583921',
  dev: 'Counter phone',
  version: 1,
  encryptionKey: `${'A'.repeat(43)}=`,
});

function openScanTab(page: Page, t: TFunction) {
  return openTab(page, t('common.tabs.scan'));
}

function createRejectionScene(name: string, text: string): Scene {
  return {
    name,
    open: async (page, t) => {
      await openScanTab(page, t);
      await scanText(page, text);
    },
  };
}

function createPrintScene(name: string, open?: Scene['open']): Scene {
  return {
    name,
    query: 'sample',
    open: async (page, t) => {
      await openPrintScreen(page, t, /Close the register/);
      await open?.(page, t);
    },
  };
}

export const labelsScenes: Scene[] = [
  { name: 'scan-viewfinder', open: openScanTab },
  createRejectionScene('scan-foreign-code', 'Table 12'),
  createRejectionScene('scan-missing-procedure', MISSING_PROCEDURE_URL),
  createRejectionScene('scan-newer-version', '{"t":"pair","version":2}'),
  createRejectionScene('scan-non-local-address', NON_LOCAL_PAIR_CODE),
  { name: 'scan-camera-denied', query: 'camera=denied', open: openScanTab },
  { name: 'scan-no-camera', query: 'camera=none', open: openScanTab },
  { name: 'scan-camera-failed', query: 'camera=failed', open: openScanTab },
  { name: 'scan-link-missing-procedure', query: `sample&link=${MISSING_PROCEDURE_URL}` },
  createPrintScene('print-procedure'),
  createPrintScene('print-target-sheet', openTargetSheet),
  createPrintScene('print-step', (page, t) => chooseTarget(page, t, /Count the drawer/)),
  createPrintScene('print-every-step', (page, t) =>
    chooseTarget(page, t, t('print.target.everyStep')),
  ),
  {
    name: 'print-long',
    query: 'sample=long',
    open: async (page, t) => {
      await openPrintScreen(page, t, /Deep clean/);
      await chooseTarget(page, t, /Tắt máy/);
      await page.getByRole('radio', { name: '3×3' }).click();
    },
  },
];
