import type { Browser, Page } from 'playwright-core';

import type { RootRoutes } from '@/navigation/routes';

import type { SampleProfile } from '../../dev/sampleData/addSampleProtocols';

export interface AppOptions {
  /** `fresh` starts at onboarding; `empty` has finished it. `stack` is on the paid tier. */
  data?: 'fresh' | 'empty' | SampleProfile;
  isPaid?: boolean;
  /** Local time. Defaults to Monday 11 January 2027, 14:02. */
  now?: string;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
}

interface OpenApp {
  page: Page;
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
}

/** Opens the preview in a new browser profile with a phone's size and safe areas. */
export async function openApp(
  browser: Browser,
  previewUrl: string,
  {
    data = 'empty',
    isPaid = false,
    now = '2027-01-11T14:02:00',
    colorScheme = 'light',
    viewport = { width: 390, height: 844 },
  }: AppOptions = {},
): Promise<OpenApp> {
  const page = await browser.newPage({
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.setDefaultTimeout(30_000);

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });
  // tsx wraps named functions in __name(), also inside page.evaluate callbacks.
  await page.addInitScript('globalThis.__name = (value) => value');
  await page.goto(previewUrl, { timeout: 180_000 });
  await page
    .getByRole('heading')
    .first()
    .waitFor()
    .catch((cause) => {
      throw new Error(`the app did not start: ${errors.join('\n')}`, { cause });
    });
  await page.evaluate(
    (options) => {
      vialnoteDev.setNow(options.now);
      if (options.isPaid) vialnoteDev.grantPaidTier();
      if (options.data === 'empty') vialnoteDev.completeOnboarding();
      else if (options.data !== 'fresh') vialnoteDev.loadSample(options.data);
    },
    { data, isPaid, now },
  );
  if (data !== 'fresh') await page.getByRole('tab', { name: 'Today' }).waitFor();
  return { page, errors };
}

export async function navigateTo<Name extends keyof RootRoutes>(
  page: Page,
  name: Name,
  params?: RootRoutes[Name],
): Promise<void> {
  await page.evaluate(
    (payload) => vialnoteDev.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
    { name: name as string, params: params as object | undefined },
  );
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Presses the visible button whose name is, or matches, `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Completes an open date or time picker. `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickValue(page: Page, value: string): Promise<void> {
  const picker = page.getByLabel(/ picker$/);
  await picker.fill(value);
  await pressButton(page, 'Done');
  await picker.waitFor({ state: 'detached' });
}
