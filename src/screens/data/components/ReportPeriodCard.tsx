import { View } from 'react-native';

import { Card } from '@/components/Card';
import { PickerField } from '@/components/form/PickerField';
import { usePickers } from '@/components/overlays/usePickers';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CHART_PERIODS, getPeriodStartDate, type ChartPeriod } from '@/domain/charts/chartPeriod';
import type { DateRange, LocalDate } from '@/domain/time/localDate';
import { formatFullDate } from '@/lib/formatFullDate';
import { useTodayDate } from '@/store/hooks';

const PERIOD_OPTIONS = CHART_PERIODS.map((period) => ({ value: period, label: period }));

export function getPeriodRange(
  period: ChartPeriod,
  today: LocalDate,
  earliestDate = today,
): DateRange {
  const startDate = getPeriodStartDate(period, today) ?? earliestDate;
  return { startDate: startDate < today ? startDate : today, endDate: today };
}

interface ReportPeriodCardProps {
  range: DateRange;
  earliestDate: LocalDate;
  onChange: (range: DateRange) => void;
}

export function ReportPeriodCard({ range, earliestDate, onChange }: ReportPeriodCardProps) {
  const today = useTodayDate();
  const { pickDate } = usePickers();
  const { startDate, endDate } = range;
  const selectedPeriod = CHART_PERIODS.find(
    (period) =>
      endDate === today && startDate === getPeriodRange(period, today, earliestDate).startDate,
  );

  async function chooseStartDate() {
    const date = await pickDate({ title: 'From', value: startDate, maxDate: today });
    if (date) onChange({ startDate: date, endDate: date > endDate ? date : endDate });
  }

  async function chooseEndDate() {
    const date = await pickDate({ title: 'To', value: endDate, maxDate: today });
    if (date) onChange({ startDate: date < startDate ? date : startDate, endDate: date });
  }

  return (
    <View className="gap-1.5">
      <SectionTitle title="Period" />
      <Card>
        <SegmentedControl<ChartPeriod | undefined>
          label="Period"
          options={PERIOD_OPTIONS}
          value={selectedPeriod}
          onChange={(period) => period && onChange(getPeriodRange(period, today, earliestDate))}
        />
        <View className="flex-row gap-3">
          <PickerField
            label="From"
            value={formatFullDate(startDate)}
            onPress={chooseStartDate}
            className="flex-1"
          />
          <PickerField
            label="To"
            value={formatFullDate(endDate)}
            onPress={chooseEndDate}
            className="flex-1"
          />
        </View>
      </Card>
    </View>
  );
}
