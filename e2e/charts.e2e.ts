import assert from 'node:assert/strict';

import { navigateTo } from './support/openApp';
import { seedGlucoseReadings } from './support/seedReadings';
import { testInBrowser } from './support/testInBrowser';

testInBrowser('dragging across a chart reads a point until release', {}, async (page) => {
  await seedGlucoseReadings(page, 3, 10 * 24 * 60);
  await navigateTo(page, 'BiometricDetail', { type: 'glucose' });
  const chart = page.getByRole('img', { name: /^Glucose chart/ });
  await chart.hover();
  const box = await chart.boundingBox();
  assert.ok(box);

  await page.mouse.down();
  await page.mouse.move(box.x + 20, box.y + box.height / 2, { steps: 8 });
  await page.getByText('Glucose · 22 Dec 2026').waitFor();

  await page.mouse.up();
  await page.getByText('Glucose · today').waitFor();
});

testInBrowser('the All chart draws at most 500 of 50,000 points', {}, async (page) => {
  await seedGlucoseReadings(page, 50_000, 105);
  await navigateTo(page, 'BiometricDetail', { type: 'glucose' });
  await page.getByRole('radio', { name: 'All' }).click();

  const chart = page.getByRole('img', { name: /Lowest 58, highest 188/ });
  const pointCount = (await chart.locator('path').getAttribute('d'))?.split('L').length ?? 0;
  assert.ok(pointCount > 100 && pointCount <= 500, `pointCount is ${pointCount}`);
});
