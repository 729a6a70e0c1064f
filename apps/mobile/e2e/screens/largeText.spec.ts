import type { Page } from '@playwright/test';
import { text, title } from '../support/actions';
import { tourScreens } from '../support/screens';
import { ODD_NAMES } from '../support/town';
import { expect, test } from '../support/townTest';

/** Text past the screen's sides, and controls that are too small or cannot be scrolled into reach. */
const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const faults = [];
    const isShown = (element: Element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true], [data-testid=terrace-map]');
    const nameOf = (element: HTMLElement) => (element.ariaLabel ?? element.innerText).slice(0, 40);

    for (const words of [...document.querySelectorAll<HTMLElement>('[dir=auto]')].filter(isShown)) {
      const { left, right, width } = words.getBoundingClientRect();
      const isCut = width > 1 && words.scrollWidth > words.clientWidth + 1;
      if (left < -1 || right > innerWidth + 1 || isCut) faults.push(`cut off: ${nameOf(words)}`);
    }
    for (const control of [
      ...document.querySelectorAll<HTMLElement>('button, input, [tabindex="0"][role]'),
    ].filter(isShown)) {
      control.scrollIntoView({ block: 'center' });
      const box = control.getBoundingClientRect();
      if (Math.min(box.width, box.height) < 43.9) faults.push(`too small: ${nameOf(control)}`);
      const isReached = [0.1, 0.3, 0.5, 0.7, 0.9].some((share) => {
        const hit = document.elementFromPoint(
          box.left + box.width / 2,
          box.top + box.height * share,
        );
        return control.contains(hit) || hit?.closest('[role=alert]');
      });
      // Results and large controls may cover the map, and with it the credits that Settings repeats.
      const isOnTheMap = control.innerText.startsWith('©');
      if (!isReached && !isOnTheMap) faults.push(`out of reach: ${nameOf(control)}`);
    }
    return faults;
  });

for (const [width, height, fontSize] of [
  [320, 568, '100%'],
  [390, 844, '200%'],
  [320, 568, '200%'],
] as const) {
  test.describe(`${width} points wide with text at ${fontSize}`, () => {
    test.use({ viewport: { width, height } });

    test('no screen loses anything', async ({ page, open }) => {
      test.slow();
      await open('2027-06-21 11:00');
      await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
      await tourScreens(page, (screen) =>
        expect
          .configure({ soft: true, timeout: 4000 })
          .poll(() => layoutFaults(page), screen)
          .toEqual([]),
      );
    });
  });
}

test('markup in a name or an address stays text', async ({ page, open }) => {
  await open('2027-06-21 11:00', '?terrace=markup');
  await expect(title(page)).toHaveText(ODD_NAMES.markup);
  await expect(text(page, '<b>Straat</b> 1')).toBeVisible();
  expect(await page.evaluate('window.wasRun')).toBeUndefined();
});
