import {
  findFirstBiometricSince,
  selectRecentAndFlaggedResults,
} from '@/db/queries/advisorContext.queries';
import { selectLatestBiometrics } from '@/db/queries/biometrics.queries';
import { selectCompounds } from '@/db/queries/compound.queries';
import { selectLatestMessages } from '@/db/queries/conversation.queries';
import { selectMemoryItems } from '@/db/queries/memory.queries';
import { selectVersionsByCompound } from '@/db/queries/schedule.queries';
import { selectLogsForRange } from '@/db/queries/scheduledDose.queries';
import {
  areCategoriesAllowed,
  DATA_CATEGORIES,
  type DataCategory,
} from '@/domain/advisor/dataCategory';
import { MAX_TURN_COUNT, selectTurns } from '@/domain/advisor/selectTurns';
import { MEASUREMENT_TYPES } from '@/domain/biometrics/biometric';
import { addDays, toLocalDate, type DateRange } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/wallClock';
import { formatDosesSection } from '@/lib/advisorContext/formatDosesSection';
import { formatProtocolSection } from '@/lib/advisorContext/formatProtocolSection';
import {
  formatBiometricsSection,
  formatLabsSection,
  formatMemorySection,
} from '@/lib/advisorContext/formatRecordSections';
import { formatSystemText } from '@/lib/advisorContext/formatSystemText';

import type { ServiceContext } from '../context';
import { listStockSummaries } from '../inventory.service';
import { getPreferences } from '../preferences.service';
import { listScheduledDoses } from '../scheduledDose.service';

const CONTEXT_DAYS = 90;
const LATEST_BIOMETRIC_COUNT = 3;
const MAX_MEMORY_ITEM_COUNT = 200;

type SectionBuilder = (
  context: ServiceContext,
  scope: { range: DateRange; categories: readonly DataCategory[] },
) => string;

const buildProtocolSection: SectionBuilder = (context, { range }) => {
  const today = range.endDate;
  const versionsByCompound = selectVersionsByCompound(context.db, { startDate: today });
  const stockSummaries = listStockSummaries(context);
  const entries = selectCompounds(context.db)
    .filter(({ isArchived }) => !isArchived)
    .map((compound) => ({
      compound,
      versions: versionsByCompound.get(compound.id) ?? [],
      stock: stockSummaries.find((summary) => summary.compound.id === compound.id),
    }));
  const defaultSlotTimes = getPreferences(context).slotTimes;
  return formatProtocolSection(entries, { today, defaultSlotTimes });
};

const buildDosesSection: SectionBuilder = (context, { range, categories }) =>
  formatDosesSection({
    range,
    compounds: selectCompounds(context.db),
    logs: selectLogsForRange(context.db, range),
    scheduledDoses: categories.includes('protocol') ? listScheduledDoses(context, { range }) : [],
  });

/** The latest entries of each type, and the first measurement in the range to show the trend. */
const buildBiometricsSection: SectionBuilder = (context, { range }) => {
  const startInstant = toInstant(range.startDate, '00:00').toISOString();
  const measurements = MEASUREMENT_TYPES.flatMap((type) => {
    const latest = selectLatestBiometrics(context.db, type, LATEST_BIOMETRIC_COUNT);
    const first = findFirstBiometricSince(context.db, type, startInstant);
    return first && !latest.some(({ id }) => id === first.id) ? [...latest, first] : latest;
  });
  const notes = selectLatestBiometrics(context.db, 'note', LATEST_BIOMETRIC_COUNT);
  return formatBiometricsSection([...measurements, ...notes], getPreferences(context));
};

const buildMemorySection: SectionBuilder = ({ db }, { categories }) =>
  formatMemorySection(
    selectMemoryItems(db, MAX_MEMORY_ITEM_COUNT).filter((item) =>
      areCategoriesAllowed(item.categories, categories),
    ),
  );

const SECTION_BUILDERS: Record<DataCategory, SectionBuilder | null> = {
  messages: null,
  protocol: buildProtocolSection,
  doses: buildDosesSection,
  labs: ({ db }) => formatLabsSection(selectRecentAndFlaggedResults(db)),
  biometrics: buildBiometricsSection,
  memory: buildMemorySection,
};

/**
 * Everything that a chat request contains. The tables of a category outside `categories` add
 * nothing to it. "See what is sent" shows this same result.
 */
export function buildAdvisorContext(
  context: ServiceContext,
  { categories, conversationId }: { categories: readonly DataCategory[]; conversationId?: string },
) {
  const now = context.clock.getNow();
  const today = toLocalDate(now);
  const range = { startDate: addDays(today, 1 - CONTEXT_DAYS), endDate: today };
  const sections = DATA_CATEGORIES.filter((category) => categories.includes(category)).flatMap(
    (category) => SECTION_BUILDERS[category]?.(context, { range, categories }) ?? [],
  );
  const history = conversationId
    ? selectLatestMessages(context.db, conversationId, MAX_TURN_COUNT)
    : [];
  const timeZone = context.locale.getTimeZone();
  return {
    systemText: formatSystemText({ now, timeZone, categories, sections }),
    messages: selectTurns(history, categories),
  };
}
