import type { Page } from 'playwright-core';

import { navigateTo, pressButton } from '../support/openApp';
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
  { name: 'inventory-empty', data: 'weekly', isPaid: true, prepare: openInventory },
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
