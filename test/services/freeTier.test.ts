import { sendMessage } from '@/services/advisor/chat.service';
import { saveMemoryItem } from '@/services/advisor/memory.service';
import { archiveCompound, createCompound, restoreCompound } from '@/services/compound.service';
import { listCompoundLocks } from '@/services/compoundLock.service';
import { logDose } from '@/services/dose.service';
import { getEntitlement } from '@/services/entitlement.service';
import { exportSpreadsheet } from '@/services/export.service';
import { extractLabPage, saveImportedReport } from '@/services/labImport.service';
import { createLabReport } from '@/services/labs.service';
import { saveSchedule } from '@/services/schedule.service';
import { connectSync } from '@/services/sync/syncConnection.service';

import { buildPageImage } from '../../dev/fakes/buildPageImage';
import { createBackupText, restoreBackupText } from '../support/backupFiles';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildLabReport, buildLabRow } from '../support/healthBuilders';
import { DOSE_HEADER, importFile, joinLines } from '../support/importFile';
import {
  buildCompound,
  buildDefinition,
  type DefinitionOverrides,
} from '../support/scheduleBuilders';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';
import { setUpScriptedProvider, TEST_DESTINATION } from '../support/ScriptedProvider';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';
import { seedVial } from '../support/stockBuilders';
import { TEST_DIRECTORY } from '../support/syncDevices';

const LAB_REPORT = buildLabReport('2027-01-01', [buildLabRow('TSH', '1.2')]);
const PAGE = { type: 'photo', image: buildPageImage('page') } as const;

let context: TestContext;
let compoundId: string;

function addCompound(name: string) {
  return createCompound(context, buildCompound({ name }));
}

function saveDefinition(overrides: DefinitionOverrides) {
  return saveSchedule(context, { compoundId, definition: buildDefinition(overrides) });
}

function listLockedNames() {
  return listCompoundLocks(context).flatMap(({ name, isLocked }) => (isLocked ? name : []));
}

// A provider and its consent are left over from a paid period, so only the tier stops a request.
beforeEach(async () => {
  context = await createTestContext();
  await setUpScriptedProvider(context);
  lapsePaidTier(context);
  compoundId = addCompound('Semaglutide').id;
});

it.each<[string, string, () => unknown]>([
  ['a second compound', 'multipleCompounds', () => addCompound('Testosterone')],
  [
    'un-archiving a second compound',
    'multipleCompounds',
    () => {
      archiveCompound(context, compoundId);
      addCompound('Testosterone');
      restoreCompound(context, compoundId);
    },
  ],
  ['an interval', 'advancedSchedules', () => saveDefinition({ type: 'everyN', everyN: 3 })],
  ['a cycle', 'advancedSchedules', () => saveDefinition({ type: 'onOff', onDays: 5, offDays: 2 })],
  [
    'a window',
    'advancedSchedules',
    () => saveDefinition({ type: 'window', endDate: '2027-02-01' }),
  ],
  ['a run', 'advancedSchedules', () => saveDefinition({ type: 'singleRun', runDays: 20 })],
  ['a vial', 'inventory', () => seedVial(context, compoundId, 2)],
  ['a lab report', 'labs', () => createLabReport(context, LAB_REPORT)],
  [
    'a photographed lab report',
    'labs',
    () =>
      saveImportedReport(context, {
        input: LAB_REPORT,
        original: { source: 'photo', images: [PAGE.image] },
      }),
  ],
  [
    'an extraction',
    'labs',
    () =>
      extractLabPage(context, {
        page: PAGE,
        approvedDestination: TEST_DESTINATION,
        signal: new AbortController().signal,
      }),
  ],
  [
    'a chat message',
    'advisor',
    () => sendMessage(context, { text: 'Hello' }, { onText() {}, onSettled() {} }),
  ],
  ['a memory item', 'advisor', () => saveMemoryItem(context, { kind: 'goal', text: 'Sleep' })],
  ['sync', 'sync', () => connectSync(context, { directory: TEST_DIRECTORY })],
])('refuses %s without a request or a file', async (_description, feature, attemptAction) => {
  await expect(async () => attemptAction()).rejects.toMatchObject({
    code: 'upgradeRequired',
    details: { feature },
  });
  expect(context.http.requests).toEqual([]);
  expect(context.fileStore.files.size).toBe(0);
});

it('allows a weekday schedule, logging and export', async () => {
  saveDefinition({ type: 'weekdays', weekdays: [1] });
  logDose(context, { compoundId });
  await exportSpreadsheet(context, 'dose');
  expect(context.shareSheet.getLastSharedText()).toContain('Semaglutide');
});

it('locks an imported compound, even when it was dosed more recently', async () => {
  await importFile(
    context,
    joinLines(DOSE_HEADER, 'Testosterone,2027-01-03T08:00:00Z,50,mg,taken,,'),
  );
  expect(listLockedNames()).toEqual(['Testosterone']);
});

it("locks the compounds of a paying user's backup, and does not take over the plan", async () => {
  const paidContext = await createTestContext();
  grantPaidTier(paidContext);
  logDose(paidContext, { compoundId: seedScheduledCompound(paidContext, {}, 'Testosterone') });
  await restoreBackupText(context, await createBackupText(paidContext));
  expect(listLockedNames()).toEqual(['Testosterone']);
  expect(getEntitlement(context).tier).toBe('free');
});
