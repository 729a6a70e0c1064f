import { button, rowNames, rows, text } from './support/actions';
import { expect, test } from './support/townTest';

test('a star survives storage that another page of the host has filled', async ({ page, open }) => {
  await open('2027-06-21 12:00', '?terrace=zonzijde');
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too much: try half of it.
      }
    }
  });
  await button(page, 'Add to favourites').click();
  await expect(text(page, /could not be saved/)).toBeVisible();

  const other = await page.context().newPage();
  await other.goto('./?page=favourites');
  await other.evaluate(() => localStorage.removeItem('filler'));
  await expect.poll(() => rowNames(other)).toEqual(['Zonzijde']);
  await expect(text(page, /could not be saved/)).toBeHidden();
});

test('the app works, and says so, in a browser that blocks storage', async ({ page, open }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  await open('2027-06-21 12:00', '?page=nearby');
  await expect(rows(page)).toHaveCount(3);
  await expect(text(page, /could not be read/)).toBeVisible();
});
