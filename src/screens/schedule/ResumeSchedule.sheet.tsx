import { useState } from 'react';

import { Button } from '@/components/Button';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';
import type { Compound } from '@/domain/compound/compound';
import { toStep } from '@/domain/schedule/carryEdit';
import { suggestStepDate } from '@/domain/schedule/planResume';
import type { Pause } from '@/domain/schedule/timeline';
import type { LocalDate } from '@/domain/time/localDate';
import { formatShortDate } from '@/lib/formatDate';
import { getErrorMessage } from '@/store/errors';
import { useFormatter, useTodayDate } from '@/store/hooks';
import { useResumeScheduleMutation } from '@/store/schedule.api';

import { DateRow } from './components/DateRow';
import { useScheduleText } from './hooks/useScheduleText';

/** Asks what becomes of the steps that were planned when the pause began. */
export function ResumeScheduleSheet({ compound, pause }: { compound: Compound; pause: Pause }) {
  const today = useTodayDate();
  const { close } = useSheet();
  const { showToast } = useToasts();
  const { formatAmount } = useFormatter();
  const { describeStep } = useScheduleText();
  const [resumeSchedule, { error, isLoading }] = useResumeScheduleMutation();
  // By suspended date. Null removes the step.
  const [chosenDates, setChosenDates] = useState<Record<LocalDate, LocalDate | null>>({});

  const steps = pause.suspendedSteps.map((version) => {
    const suspendedDate = version.effectiveDate;
    const chosenDate = chosenDates[suspendedDate];
    const suggestedDate = suggestStepDate(suspendedDate, pause.version.effectiveDate, today);
    return { version, suspendedDate, date: chosenDate === undefined ? suggestedDate : chosenDate };
  });

  async function submitSteps() {
    const stepDates = steps.flatMap(({ suspendedDate, date }) =>
      date === null ? [] : [{ suspendedDate, effectiveDate: date }],
    );
    if ((await resumeSchedule({ compoundId: compound.id, stepDates })).error) return;
    showToast({ message: 'Schedule resumed' });
    close();
  }

  return (
    <Sheet
      title="Resume schedule"
      isDirty={Object.keys(chosenDates).length > 0}
      footer={<Button label="Resume today" isLoading={isLoading} onPress={submitSteps} />}
    >
      <Text tone="muted" className="px-1">
        {`${compound.name} resumes at ${formatAmount(pause.version.doseMicros, compound.unit)}. Your planned steps are delayed by the length of the pause. Change their dates or remove them.`}
      </Text>
      <ListSection>
        {steps.map(({ version, suspendedDate, date }) => {
          const setDate = (value: LocalDate | null) =>
            setChosenDates({ ...chosenDates, [suspendedDate]: value });
          return (
            <DateRow
              key={suspendedDate}
              label={formatAmount(version.doseMicros, compound.unit)}
              description={`Was ${formatShortDate(suspendedDate, today)}`}
              value={date}
              placeholder="Removed"
              minDate={today}
              onChange={setDate}
              clearAction={{
                label: `Remove ${describeStep(toStep(version), compound.unit)}`,
                onPress: () => setDate(null),
              }}
            />
          );
        })}
      </ListSection>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
