import { join } from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { launchBrowser } from './support/launchBrowser';
import { openApp } from './support/openApp';
import { loadScenes, type Scene } from './support/scene';
import { startPreview } from './support/startPreview';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');
const SETTLE_DELAY_MS = 500;

/** Imitates the phone's 200% text size, with the lower limits that `Text` sets on large type. */
function enlargeText() {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('div[dir="auto"], h1, input, textarea'),
  ];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontSize: Number(fontSize.slice(0, -2)),
      lineHeight: Number(lineHeight.slice(0, -2)),
    };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    if (element.closest('[role="tablist"], [role="img"]')) continue;
    const scale = fontSize >= 22 || fontSize <= 11 ? 1.35 : 2;
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

async function capture(page: Page, fileName: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, `${fileName}.png`),
    style: '[data-testid="dev-panel-button"] { display: none !important; }',
  });
}

/** Returns the scene's console errors and accessibility violations. */
async function captureScene(browser: Browser, previewUrl: string, scene: Scene) {
  const viewport = { width: 390, height: scene.height ?? 844 };
  const { page, errors } = await openApp(browser, previewUrl, { ...scene, viewport });
  try {
    await scene.prepare?.(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await capture(page, `${scene.name}-${colorScheme}`);
      errors.push(...(await findAccessibilityViolations(page)));
    }
    if (scene.isMain) {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize({ width: 320, height: 640 });
      await capture(page, `${scene.name}-narrow`);
      await page.setViewportSize(viewport);
      await page.evaluate(enlargeText);
      await capture(page, `${scene.name}-large-text`);
    }
  } catch (error) {
    errors.push(String(error));
    await capture(page, `${scene.name}-failed`);
  }
  await page.close();
  return [...new Set(errors)];
}

/** Captures the scenes whose name starts with one of `namePrefixes`, or all of them. */
async function takeScreenshots(namePrefixes: string[]) {
  const scenes = loadScenes().filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some((text) => name.startsWith(text)),
  );
  const previewUrl = await startPreview();
  const browser = await launchBrowser();
  async function captureRemainingScenes() {
    for (let scene = scenes.shift(); scene; scene = scenes.shift()) {
      const errors = await captureScene(browser, previewUrl, scene);
      console.log([`${errors.length > 0 ? 'FAIL' : 'ok'} ${scene.name}`, ...errors].join('\n  '));
      if (errors.length > 0) process.exitCode = 1;
    }
  }
  await Promise.all([captureRemainingScenes(), captureRemainingScenes()]);
  await browser.close();
}

void takeScreenshots(process.argv.slice(2));
