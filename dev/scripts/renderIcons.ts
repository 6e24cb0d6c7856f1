import { readFileSync } from 'node:fs';

import { launchBrowser } from '../../e2e/support/launchBrowser';

const ICON_BACKGROUND = 'linear-gradient(160deg, #14a394, #0b5f59)';

/** `scale` is the size of the drawing's view box relative to the image. */
const IMAGES = [
  { name: 'icon', size: 1024, scale: 1, color: '#fff', background: ICON_BACKGROUND },
  // Launchers may mask everything outside the central 61% of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, scale: 0.66, color: '#fff' },
  { name: 'notification-icon', size: 96, scale: 1.35, color: '#fff' },
  { name: 'splash-light', size: 512, scale: 1, color: '#0f766e' },
  { name: 'splash-dark', size: 512, scale: 1, color: '#2dd4bf' },
];

async function renderIcons() {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await launchBrowser();
  for (const { name, size, scale, color, background = 'none' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0; overflow: hidden; color: ${color}; background: ${background}">
        <div style="height: ${size}px; scale: ${scale}">${markSvg}</div>
      </body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
