import { ListSection } from '@/components/list/ListSection';
import type { LocalDate } from '@/domain/time/localDate';
import { useTodayDate } from '@/store/hooks';

import { useScheduleFields } from '../hooks/useScheduleForm';
import { DateRow } from './DateRow';

export function EffectiveDateSection() {
  const today = useTodayDate();
  const { values, savedValues, changeValues } = useScheduleFields();
  const effectiveDate = values.effectiveDate ?? today;

  function changeDate(date: LocalDate) {
    // A pattern that begins with this change moves with it. A running cycle keeps its start.
    const isNewPattern =
      values.type !== savedValues?.type || savedValues.startDate === savedValues.effectiveDate;
    const startsWithChange = isNewPattern && values.startDate === effectiveDate;
    changeValues({
      effectiveDate: date === today ? null : date,
      startDate: startsWithChange ? date : values.startDate,
    });
  }

  return (
    <ListSection footer="Earlier days and your logs stay as they are.">
      <DateRow
        label="Change applies from"
        value={effectiveDate}
        minDate={today}
        onChange={changeDate}
      />
    </ListSection>
  );
}
