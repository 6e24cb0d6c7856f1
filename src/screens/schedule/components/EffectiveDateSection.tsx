import { ListSection } from '@/components/list/ListSection';
import { useTodayDate } from '@/store/hooks';

import { useScheduleFields } from '../hooks/useScheduleForm';
import { DateRow } from './DateRow';

export function EffectiveDateSection() {
  const today = useTodayDate();
  const { values, changeValues } = useScheduleFields();
  return (
    <ListSection footer="Earlier days and your logs stay as they are.">
      <DateRow
        label="Change applies from"
        value={values.effectiveDate ?? today}
        minDate={today}
        onChange={(date) => changeValues({ effectiveDate: date === today ? null : date })}
      />
    </ListSection>
  );
}
