import type { Page } from 'playwright-core';

import { navigateTo, pickValue, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

const openInventory = (page: Page) => navigateTo(page, 'Inventory');

async function openStock(page: Page) {
  await openInventory(page);
  await pressButton(page, /Testosterone.*Unopened/);
}

async function openVial(page: Page) {
  await openStock(page);
  await pressButton(page, /^In use/);
}

export default [
  { name: 'inventory', data: 'stack', isMain: true, prepare: openInventory },
  {
    name: 'inventory-empty',
    data: 'weekly',
    prepare: async (page) => {
      await page.evaluate(() => vialnoteDev.grantPaidTier());
      await openInventory(page);
    },
  },
  { name: 'inventory-weekly', data: 'weekly', isPaid: true, prepare: openInventory },
  {
    name: 'inventory-up-next',
    data: 'stack',
    prepare: async (page) => {
      await openVial(page);
      await pressButton(page, 'Discard vial');
      await pressButton(page, 'Discard');
      await openStock(page);
    },
  },
  {
    name: 'inventory-standby',
    data: 'stack',
    prepare: async (page) => {
      await openStock(page);
      await pressButton(page, /^Unopened/);
      await pressButton(page, 'Open this vial');
      await openStock(page);
      await pressButton(page, /^Set aside/);
    },
  },
  {
    name: 'inventory-expired',
    data: 'stack',
    prepare: async (page) => {
      await page.evaluate(() => vialnoteDev.setNow('2027-02-08T09:00:00'));
      await openInventory(page);
    },
  },
  {
    name: 'inventory-add-opened',
    data: 'stack',
    prepare: async (page) => {
      await openStock(page);
      await pressButton(page, 'Add vials');
      await pressButton(page, /^Opened/);
      await pickValue(page, '2026-12-28');
    },
  },
  { name: 'inventory-locked', data: 'weekly', prepare: openInventory },
  { name: 'inventory-stock', data: 'stack', prepare: openStock },
  { name: 'inventory-vial', data: 'stack', isMain: true, prepare: openVial },
  {
    name: 'inventory-add',
    data: 'stack',
    isMain: true,
    prepare: async (page) => {
      await openStock(page);
      await pressButton(page, 'Add vials');
      await page.getByRole('radio', { name: 'By volume' }).click();
      await page.getByLabel('Volume').fill('5');
      await page.getByLabel('Concentration').fill('200');
    },
  },
  {
    name: 'inventory-edit',
    data: 'stack',
    prepare: async (page) => {
      await openVial(page);
      await pressButton(page, 'Edit vial');
    },
  },
  {
    name: 'inventory-correct',
    data: 'stack',
    prepare: async (page) => {
      await openVial(page);
      await pressButton(page, 'Correct amount');
    },
  },
] satisfies Scene[];
