import { DAY_MS } from '@/domain/time/durations';
import { deleteDoseLog, logDose } from '@/services/dose.service';
import { createSite, deleteSite, getSiteRotation, saveSite } from '@/services/site.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound } from '../support/scheduleBuilders';
import { grantPaidTier } from '../support/setTier';

const ABDOMEN_SITES = [
  'Abdomen, upper left',
  'Abdomen, upper right',
  'Abdomen, lower left',
  'Abdomen, lower right',
] as const;

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext();
  grantPaidTier(context);
  compoundId = seedCompound(context).id;
  for (const name of ['Left thigh', 'Right thigh'])
    saveSite(context, { name, isInRotation: false });
});

function logSites(names: readonly string[], loggedCompoundId = compoundId) {
  return names.map((site) => {
    context.clock.advance(DAY_MS);
    return logDose(context, { compoundId: loggedCompoundId, site }).log;
  });
}

const getSuggestedName = () => getSiteRotation(context).suggestedSite?.name;
const listCustomNames = () =>
  getSiteRotation(context).sites.flatMap(({ name, isCustom }) => (isCustom ? name : []));

it('offers the unused one of four sites and reports the last used', () => {
  logSites([ABDOMEN_SITES[0], ABDOMEN_SITES[3], ABDOMEN_SITES[1]]);
  expect(getSiteRotation(context)).toMatchObject({
    suggestedSite: { name: ABDOMEN_SITES[2], lastUsedAt: null },
    lastUsedSite: { name: ABDOMEN_SITES[1] },
  });
});

it('offers the longest-rested site across all compounds', () => {
  logSites(ABDOMEN_SITES);
  logSites([ABDOMEN_SITES[0]], seedCompound(context, { name: 'Testosterone' }).id);
  expect(getSuggestedName()).toBe(ABDOMEN_SITES[1]);
});

it.each(['Intramuscular', 'IM'])('does not offer the abdomen for the route %s', (route) => {
  saveSite(context, { name: 'Left glute', isInRotation: true });
  expect(getSiteRotation(context, route).suggestedSite?.name).toBe('Left glute');
});

it('forgets the use of a deleted log', () => {
  for (const { id } of logSites([ABDOMEN_SITES[0]])) deleteDoseLog(context, id);
  expect(getSuggestedName()).toBe(ABDOMEN_SITES[0]);
});

it('offers nothing when no site is in rotation', () => {
  for (const name of ABDOMEN_SITES) saveSite(context, { name, isInRotation: false });
  expect(getSuggestedName()).toBeUndefined();
});

it("rotates through the user's own site", () => {
  logSites(ABDOMEN_SITES);
  createSite(context, { name: ' Left calf ', isInRotation: true });
  expect(getSuggestedName()).toBe('Left calf');
});

it('returns an existing name in any letter case instead of adding a site', () => {
  expect(createSite(context, { name: 'left  THIGH', isInRotation: true })).toBe('Left thigh');
  expect(listCustomNames()).toEqual([]);
});

it('keeps the name in logs when a site is deleted', () => {
  const [log] = logSites([createSite(context, { name: 'Left calf', isInRotation: true })]);
  deleteSite(context, 'Left calf');
  expect(listCustomNames()).toEqual([]);
  expect(deleteDoseLog(context, log?.id ?? '').site).toBe('Left calf');
});

it.each(['  ', 'x'.repeat(61)])('refuses the name %j', (name) => {
  expect(() => createSite(context, { name, isInRotation: true })).toThrow(
    expect.objectContaining({ code: 'invalidInput' }),
  );
});
