import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** The axe rules that also apply to a native screen: names of controls, and text contrast. */
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'role-img-alt',
  'svg-img-alt',
];

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await (globalThis as unknown as { axe: typeof axe }).axe.run(
      // Content under a sheet or dialog is hidden from screen readers and dimmed.
      { exclude: ['[aria-hidden="true"]'] },
      { runOnly, resultTypes: ['violations'] },
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(-160)}`),
    );
  }, RULE_IDS);
}
