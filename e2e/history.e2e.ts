import { openTab } from './support/openApp';
import { testInBrowser } from './support/testInBrowser';

const MAX_SCROLL_COUNT = 200;

testInBrowser(
  'scrolls the list back to the first log of a year',
  { data: 'stack' },
  async (page) => {
    await openTab(page, 'History');
    await page.getByRole('radio', { name: 'List' }).click();
    await page
      .getByRole('button', { name: /^BPC-157/ })
      .first()
      .hover();

    const firstDay = page.getByRole('heading', { name: 'Monday 12 January 2026' });
    for (let count = 0; count < MAX_SCROLL_COUNT && !(await firstDay.isVisible()); count += 1) {
      await page.mouse.wheel(0, 1_000);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await firstDay.waitFor();
  },
);
