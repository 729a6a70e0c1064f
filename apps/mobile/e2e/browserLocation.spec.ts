import { rows, text } from './support/actions';
import { DEVICE } from './support/town';
import { expect, test } from './support/townTest';

test("a change in the site's location setting takes effect at once", async ({ page, open }) => {
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await open('2027-06-21 12:00', '?page=nearby');
  await expect(rows(page)).toHaveCount(3);
  await expect.poll(stored).toContain(String(DEVICE.latitude));

  await page.context().clearPermissions();
  await expect(rows(page)).toHaveCount(0);
  await expect(text(page, 'Allow location').last()).toBeVisible();
  await expect.poll(stored).not.toContain(String(DEVICE.latitude));

  await page.context().grantPermissions(['geolocation']);
  await expect(rows(page)).toHaveCount(3);
});
