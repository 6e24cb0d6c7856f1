import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { launchBrowser } from './launchBrowser';
import { openApp, type AppOptions } from './openApp';
import { startPreview } from './startPreview';

/** Declares a browser test, which also fails on any console error. */
export function testInBrowser(
  name: string,
  options: AppOptions,
  run: (page: Page) => Promise<void>,
): void {
  void test(name, async (context) => {
    const browser = await launchBrowser();
    context.after(() => browser.close());
    const { page, errors } = await openApp(browser, await startPreview(), options);
    await run(page);
    assert.deepEqual(errors, []);
  });
}
