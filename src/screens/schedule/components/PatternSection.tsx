import { ListSection } from '@/components/list/ListSection';
import type { DoseUnit } from '@/domain/compound/compound';
import { MAX_INTERVAL_DAYS, MAX_RUN_DAYS } from '@/domain/limits';
import type { LocalDate } from '@/domain/time/localDate';

import { useScheduleFields } from '../hooks/useScheduleForm';
import { DateRow } from './DateRow';
import { NumberRow } from './NumberRow';
import { WeekdayPicker } from './WeekdayPicker';

/** The days of the selected type, its dates and the dose. */
export function PatternSection({ unit, startDate }: { unit: DoseUnit; startDate: LocalDate }) {
  const { values, errors, changeValues } = useScheduleFields();
  const { type, endDate, effectiveDate } = values;
  // Only a cycle counts from its start. In a later change, an earlier start has no effect.
  const isStartIgnored =
    (type === 'daily' || type === 'weekdays') &&
    effectiveDate !== null &&
    startDate < effectiveDate;
  const clearEndDate = { label: 'Remove end date', onPress: () => changeValues({ endDate: null }) };
  return (
    <ListSection>
      {type === 'weekdays' && <WeekdayPicker />}
      {type === 'everyN' && (
        <NumberRow name="everyN" label="Days apart" maxCount={MAX_INTERVAL_DAYS} />
      )}
      {type === 'onOff' && <NumberRow name="onDays" label="Days on" maxCount={MAX_INTERVAL_DAYS} />}
      {type === 'onOff' && (
        <NumberRow name="offDays" label="Days off" maxCount={MAX_INTERVAL_DAYS} />
      )}
      {type === 'singleRun' && (
        <NumberRow name="runDays" label="Length in days" maxCount={MAX_RUN_DAYS} />
      )}
      <NumberRow name="dose" label="Dose" unit={unit} />
      {!isStartIgnored && (
        <DateRow
          label="Starts"
          value={startDate}
          onChange={(date) => changeValues({ startDate: date })}
        />
      )}
      <DateRow
        label="Ends"
        value={endDate}
        placeholder={type === 'singleRun' ? 'After the run' : 'Never'}
        minDate={startDate}
        errorMessage={errors.endDate?.message}
        onChange={(date) => changeValues({ endDate: date })}
        clearAction={type === 'window' ? undefined : clearEndDate}
      />
    </ListSection>
  );
}
