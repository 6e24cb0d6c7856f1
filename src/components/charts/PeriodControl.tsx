import { CHART_PERIODS, type ChartPeriod } from '@/domain/charts/chartPeriod';

import { SegmentedControl } from '../SegmentedControl';

const OPTIONS = CHART_PERIODS.map((period) => ({ value: period, label: period }));

export function PeriodControl(props: {
  value: ChartPeriod;
  onChange: (period: ChartPeriod) => void;
}) {
  return <SegmentedControl label="Chart period" options={OPTIONS} {...props} />;
}
