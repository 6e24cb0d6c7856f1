import { selectChartMeasurements } from '@/db/queries/biometricChart.queries';
import type { BiometricUnit, MeasurementType } from '@/domain/biometrics/biometric';
import { convertBiometricValue, getDisplayUnit } from '@/domain/biometrics/biometricUnits';
import type { ChartPoint } from '@/domain/charts/chartPoint';
import { addDays, type LocalDate } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/wallClock';

import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';

interface BiometricChartRequest {
  type: MeasurementType;
  /** Both ends are inclusive. An omitted end is unbounded. */
  startDate?: LocalDate | null;
  endDate?: LocalDate | null;
}

export interface BiometricChart {
  unit: BiometricUnit | 'mmHg';
  /** Downsampled, in time order and in `unit`. The first and last entry are always included. */
  points: ChartPoint[];
  /** The number of entries in the range, before downsampling. */
  entryCount: number;
}

export function getBiometricChart(
  context: ServiceContext,
  { type, startDate, endDate }: BiometricChartRequest,
): BiometricChart {
  const unit = type === 'bp' ? 'mmHg' : getDisplayUnit(type, getPreferences(context));
  const { tuples, entryCount } = selectChartMeasurements(context.db, {
    type,
    startInstant: startDate ? toInstant(startDate, '00:00').toISOString() : undefined,
    endInstant: endDate ? toInstant(addDays(endDate, 1), '00:00').toISOString() : undefined,
  });
  const points = tuples.map(([recordedAt, date, valueOrSystolic, unitOrDiastolic]) => ({
    timeMs: Date.parse(recordedAt),
    date,
    values:
      unit === 'mmHg' || typeof unitOrDiastolic === 'number'
        ? [valueOrSystolic, Number(unitOrDiastolic)]
        : [convertBiometricValue(valueOrSystolic, unitOrDiastolic, unit)],
  }));
  return { unit, points, entryCount };
}
