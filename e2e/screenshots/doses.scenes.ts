import type { Page } from 'playwright-core';

import { navigateTo, pickValue, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

const openNightDose = (page: Page) => pressButton(page, /^Semaglutide, /);
const chooseRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).click();

export default [
  { name: 'dose-sheet', data: 'stack', isMain: true, prepare: openNightDose },
  {
    name: 'dose-sheet-site',
    data: 'stack',
    prepare: async (page) => {
      await openNightDose(page);
      await chooseRadio(page, /^Abdomen, upper right/);
    },
  },
  {
    name: 'dose-sheet-edit',
    data: 'stack',
    height: 1200,
    prepare: async (page) => {
      await pressButton(page, /^Testosterone, taken/);
      await pressButton(page, 'Show the back');
    },
  },
  {
    name: 'dose-sheet-skip',
    data: 'stack',
    prepare: async (page) => {
      await openNightDose(page);
      await chooseRadio(page, 'Skipped');
    },
  },
  { name: 'dose-sheet-manual', data: 'stack', prepare: (page) => pressButton(page, 'Log a dose') },
  {
    name: 'dose-sheet-question',
    data: 'weekly',
    prepare: async (page) => {
      await pressButton(page, 'Log a dose');
      await pressButton(page, 'Log dose');
    },
  },
  {
    name: 'dose-sheet-back-dated',
    data: 'stack',
    height: 1100,
    prepare: async (page) => {
      await pressButton(page, 'Log a dose');
      await pressButton(page, /^Date/);
      await pickValue(page, '2026-10-06');
    },
  },
  {
    name: 'dose-site-offer',
    data: 'stack',
    prepare: (page) => pressButton(page, 'Log Vitamin B12'),
  },
  {
    name: 'dose-site-rotation',
    data: 'stack',
    isMain: true,
    prepare: (page) => navigateTo(page, 'SiteRotation'),
  },
] satisfies Scene[];
