import type { Compound } from '@/domain/compound/compound';
import type { DoseReminder } from '@/domain/reminders/planReminders';

import type { Formatter } from './createFormatter';
import { formatList, pluralize, SLOT_LABELS } from './formatText';

export const PLAN_WARNING_TEXT = {
  title: 'Open Vialnote to keep your reminders coming',
  body: 'They stop when the app is not opened for a long time.',
};

export const FINAL_REMINDER_BODY = 'Open Vialnote now to keep your reminders coming.';

export const TEST_REMINDER_TEXT = {
  title: 'Your reminders are working',
  body: 'This is a test from Vialnote.',
};

interface DescriptionOptions {
  compounds: readonly Compound[];
  formatter: Formatter;
  showsNames: boolean;
}

/** Without `showsNames`, the text holds no compound name and no amount. */
export function describeReminder(
  { doses, reason }: DoseReminder,
  { compounds, formatter, showsNames }: DescriptionOptions,
): { title: string; body: string } {
  const slotNames = [...new Set(doses.map(({ slot }) => SLOT_LABELS[slot].toLowerCase()))];
  const subject = `${formatList(slotNames)} ${pluralize(doses.length, 'dose')}`;
  const title =
    reason === 'followUp'
      ? `Your ${subject} ${pluralize(doses.length, 'is', 'are')} not logged yet`
      : `Time for your ${subject}`;
  if (!showsNames) {
    return { title, body: `Open Vialnote to log ${pluralize(doses.length, 'it', 'them')}.` };
  }
  const doseNames = doses.flatMap(({ compoundId, doseMicros }) =>
    compounds
      .filter(({ id }) => id === compoundId)
      .map(({ name, unit }) => `${name} ${formatter.formatAmount(doseMicros, unit)}`),
  );
  return { title, body: formatList(doseNames) };
}
