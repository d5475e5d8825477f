import AxeBuilder from '@axe-core/playwright';
import { createI18n } from '../src/shared/i18n/createI18n';
import { SCENES } from './scenes';
import { waitForStableLayout } from './support/scene';
import { expect, openApp, test } from './support/test';

const NAME_AND_CONTRAST_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

for (const scene of SCENES) {
  test(`${scene.name} has no unnamed control and no contrast failure`, async ({ page }) => {
    await openApp(page, scene.query);
    await scene.open?.(page, createI18n('en').t);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      const { violations } = await new AxeBuilder({ page })
        .withRules(NAME_AND_CONTRAST_RULES)
        .setLegacyMode()
        .analyze();

      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}`),
      );
      expect(findings, `in the ${colorScheme} theme`).toEqual([]);
    }
  });
}
