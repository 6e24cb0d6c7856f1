import { screen } from '@testing-library/react-native';

import { logDose } from '@/services/dose.service';
import { getStockSummary } from '@/services/inventory.service';
import type { AddVialsInput } from '@/services/vial.service';

import { OPENED } from '../support/createStockFixture';
import type { TestContext } from '../support/createTestContext';
import { navigateTo, pickValue, press, renderApp, typeText } from '../support/renderApp';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';
import { lapsePaidTier } from '../support/setTier';
import { getBalance, seedVial } from '../support/stockBuilders';

const COMPOUND_ID = 'compound-1';

async function renderInventory(seed?: (context: TestContext) => unknown) {
  const { context } = await renderApp({
    isPaid: true,
    seed: (seedContext) => {
      seedCompound(seedContext, { id: COMPOUND_ID });
      seedVersion(seedContext, COMPOUND_ID);
      seed?.(seedContext);
    },
  });
  await navigateTo('Inventory');
  return { context, listVials: () => getStockSummary(context, COMPOUND_ID)?.inStockVials ?? [] };
}

async function renderVial(overrides?: Partial<AddVialsInput>) {
  let vialId = '';
  const app = await renderInventory((c) => (vialId = seedVial(c, COMPOUND_ID, 10, overrides)));
  await navigateTo('VialDetail', { vialId });
  return { ...app, getVialBalance: () => getBalance(app.context, vialId) };
}

it('does not warn about a run that ended with an empty vial', async () => {
  await renderInventory((context) => {
    seedVersion(context, COMPOUND_ID, {
      type: 'singleRun',
      runDays: 1,
      validFrom: context.clock.getNow().toISOString(),
    });
    seedVial(context, COMPOUND_ID, 1);
    logDose(context, { compoundId: COMPOUND_ID });
  });
  expect(screen.getByText(/^No doses are coming up/)).toBeOnTheScreen();
  expect(screen.queryByText('Out of stock')).toBeNull();
});

it('lists a compound with an expiring vial first', async () => {
  await renderInventory((context) => {
    seedVial(context, COMPOUND_ID, 100);
    seedVial(context, seedCompound(context, { name: 'HCG' }).id, 100, { expiryDate: '2027-01-20' });
  });
  expect(screen.getAllByRole('button', { name: /Doses left/ })[0]).toHaveTextContent(/HCG/);
});

describe('adding vials', () => {
  it('adds several alike from volume and concentration', async () => {
    const { listVials } = await renderInventory();
    await press('Add your first vial');
    await press('By volume', 'radio');
    await typeText('Volume', '1,5');
    await typeText('Concentration', '1.34');
    expect(screen.getByText('About 2 doses of 1 mg.')).toBeTruthy();
    await typeText('Number of vials', '2');
    await typeText('Lot number', 'A17');
    await press(/^Expires/);
    await pickValue('2027-06-30');
    await press('Add to inventory');
    const expectedVial = { totalMicros: 2_010_000, lotNumber: 'A17', expiryDate: '2027-06-30' };
    expect(listVials()).toMatchObject([expectedVial, expectedVial]);
  });

  describe('that are already opened', () => {
    async function addOpenedVial(remaining: string) {
      const { listVials } = await renderInventory();
      await press('Add your first vial');
      await typeText('Amount per vial', '10');
      await press(/^Opened/);
      await pickValue('2026-12-20');
      await typeText('Left in the opened vial', remaining);
      await press('Add to inventory');
      return listVials();
    }

    it('starts from what is left', async () => {
      expect(await addOpenedVial('6,5')).toMatchObject([
        { state: 'active', totalMicros: 10_000_000, remainingMicros: 6_500_000 },
      ]);
    });

    it('adds nothing when more is left than the vial holds', async () => {
      expect(await addOpenedVial('65')).toEqual([]);
      expect(screen.getByText('That is more than the vial holds when full.')).toBeTruthy();
    });
  });

  it('asks first when a vial holds less than one dose', async () => {
    const { listVials } = await renderInventory();
    await press('Add your first vial');
    await typeText('Amount per vial', '0.5');
    await press('Add to inventory');
    expect(listVials()).toEqual([]);
    await press('Save anyway');
    expect(listVials()).toHaveLength(1);
  });

  it('shows every field error at once', async () => {
    await renderInventory();
    await press('Add your first vial');
    await typeText('Number of vials', '2.5');
    await press('Add to inventory');
    expect(screen.getByText('Enter a number, such as 2.5.')).toBeTruthy();
    expect(screen.getByText('Enter a number of vials from 1 to 50.')).toBeTruthy();
  });
});

describe('a vial', () => {
  it('shows a correction among its movements', async () => {
    await renderVial();
    await press('Correct amount');
    await typeText('Left in the vial now', '9.6');
    await press('Save correction');
    expect(await screen.findByText('−0.4 mg')).toBeTruthy();
    expect(screen.getByRole('img', { name: '96% full' })).toBeTruthy();
  });

  it('refuses a correction above its total', async () => {
    await renderVial();
    await press('Correct amount');
    await typeText('Left in the vial now', '96');
    await press('Save correction');
    expect(screen.getByText('That is more than the vial holds when full.')).toBeTruthy();
  });

  it('is opened past its expiry date only after a question', async () => {
    const { getVialBalance } = await renderVial({ expiryDate: '2027-01-01' });
    await press('Open this vial');
    expect(getVialBalance().state).toBe('unopened');
    await press('Use expired vial');
    expect(getVialBalance().state).toBe('active');
  });

  it('says what becomes of its stock once another is in use', async () => {
    let vialId = '';
    await renderInventory((context) => {
      vialId = seedVial(context, COMPOUND_ID, 10, OPENED);
      seedVial(context, COMPOUND_ID, 10, OPENED);
    });
    await navigateTo('VialDetail', { vialId });
    expect(screen.getByText('Set aside')).toBeTruthy();
    expect(screen.getByText(/What is left here counts as stock/)).toBeTruthy();
  });

  it('is discarded after a question', async () => {
    const { getVialBalance } = await renderVial();
    await press('Discard vial');
    await press('Discard');
    expect(getVialBalance()).toEqual({ state: 'discarded', remaining: 0 });
  });

  it('is edited', async () => {
    const { getVialBalance } = await renderVial();
    await press('Edit vial');
    await typeText('Amount per vial', '12');
    await press('Save vial');
    expect(getVialBalance()).toEqual({ state: 'unopened', remaining: 12 });
  });

  it('is deleted while no dose has drawn from it', async () => {
    await renderVial();
    await press('Delete vial');
    await press('Delete');
    expect(await screen.findByText('No vials yet')).toBeTruthy();
  });
});

it('says when the forecast runs past the expiry date of the vial in use', async () => {
  await renderInventory((c) =>
    seedVial(c, COMPOUND_ID, 60, { ...OPENED, expiryDate: '2027-01-20' }),
  );
  expect(screen.getByText(/expires before it is used up/)).toBeTruthy();
});

it('turns low when the lead time is lengthened', async () => {
  await renderInventory((context) => seedVial(context, COMPOUND_ID, 21));
  expect(screen.queryByText('Low stock')).toBeNull();
  await press(/Warn me/);
  await press('28 days ahead', 'radio');
  expect(await screen.findByText('Low stock')).toBeTruthy();
});

it('stays readable, without a way to add, after the subscription lapses', async () => {
  await renderInventory((context) => {
    seedVial(context, COMPOUND_ID, 21);
    lapsePaidTier(context);
  });
  expect(screen.getByText('of 21 mg')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Add vials' })).toBeNull();
});
