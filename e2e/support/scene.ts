import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** One screen in one state. Each is photographed and checked for accessibility. */
export interface Scene {
  /** The screenshot's file name, such as "library-empty". */
  name: string;
  /** The preview's URL options. */
  query?: string;
  /** Goes from launch to the state. Control names come from `t`, so it works in any language. */
  open?: (page: Page, t: TFunction) => Promise<unknown>;
}

/** Resolves once images have loaded and no element has moved or faded for several frames. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    const MAX_FRAME_COUNT = 90;
    const STABLE_FRAME_COUNT = 6;
    const describeLayout = () =>
      Array.from(
        document.querySelectorAll<HTMLElement>('[style]'),
        (element) => element.style.cssText,
      ).join();

    await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
    let previousLayout = '';
    let stableFrameCount = 0;
    for (let index = 0; index < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; index++) {
      await new Promise(requestAnimationFrame);
      const layout = describeLayout();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}
