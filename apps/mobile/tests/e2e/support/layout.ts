import { expect, type Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 6;

/** Lists, sheets and maps measure themselves and lay out again over several frames. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async (stableFrameCount) => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (unchangedFrameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      const isLoadingImage = [...document.images].some((image) => !image.complete);
      unchangedFrameCount = isLoadingImage ? 0 : unchangedFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function waitForContent(page: Page) {
  await waitForStableLayout(page);
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  // The error boundary catches a rendering error, so it never reaches the `pageerror` listener.
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toHaveCount(0);
}
