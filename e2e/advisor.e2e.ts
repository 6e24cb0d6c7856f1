import assert from 'node:assert/strict';

import { allowEverything, openDemoAdvisor, sendFirstMessage } from './support/chat';
import { pressButton } from './support/openApp';
import { testInBrowser } from './support/testInBrowser';

testInBrowser(
  'a streamed reply ends in view, and its card applies',
  { data: 'stack' },
  async (page) => {
    await openDemoAdvisor(page);
    await sendFirstMessage(page, 'Can my shots be at one time of day?');
    await allowEverything(page);

    const lastItem = page.getByText(/^Remembered/);
    await lastItem.waitFor();
    await page.waitForFunction(
      (element) => element !== null && element.getBoundingClientRect().bottom < innerHeight,
      await lastItem.elementHandle(),
    );
    assert.equal(await page.getByRole('button', { name: /^Apply/ }).count(), 2);

    await pressButton(page, /^Apply: Change time of day/);
    await page.getByText('Applied').waitFor();
  },
);
