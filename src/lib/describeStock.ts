import type { DoseUnit } from '@/domain/compound/compound';
import type { StockNotice } from '@/domain/stock/planDeductions';
import type { StockSummary } from '@/domain/stock/stockSummary';
import { isExpired, isInStock, type Vial, type VialState } from '@/domain/stock/vial';
import type { LocalDate } from '@/domain/time/localDate';

import type { Formatter } from './createFormatter';
import { formatMediumDate, formatShortDate } from './formatDate';
import { joinDetails } from './formatText';

const VIAL_STATE_LABELS: Record<VialState, string> = {
  active: 'In use',
  standby: 'Set aside',
  unopened: 'Unopened',
  empty: 'Empty',
  discarded: 'Discarded',
};

/** A vial that became active by itself is not in use until its first dose, or at all once expired. */
export function describeVialState(vial: Vial, today: LocalDate): string {
  if (vial.state !== 'active' || vial.firstUsedDate !== null) return VIAL_STATE_LABELS[vial.state];
  return isExpired(vial, today) ? VIAL_STATE_LABELS.unopened : 'Up next';
}

/** When doses draw from a vial that holds stock and is not in use. */
export function describeVialTurn(vial: Vial, today: LocalDate): string | null {
  if (!isInStock(vial) || (vial.state === 'active' && vial.firstUsedDate !== null)) return null;
  if (isExpired(vial, today)) return 'No dose comes from an expired vial unless you choose it.';
  if (vial.state === 'active') return 'Your next dose opens this vial.';
  return vial.state === 'standby'
    ? 'Another vial is in use. What is left here counts as stock, and is used before any unopened vial.'
    : 'It opens by itself when a dose needs it, earliest expiry first.';
}

/** "Expires 15 Feb", "Expired 2 Jan" */
export function describeExpiry(vial: Vial, today: LocalDate): string | null {
  if (vial.expiryDate === null) return null;
  const verb = isExpired(vial, today) ? 'Expired' : 'Expires';
  return `${verb} ${formatShortDate(vial.expiryDate, today)}`;
}

/** "Opened 21 Dec · Expires 15 Feb" */
export function describeVialDates(vial: Vial, today: LocalDate): string {
  const opening = vial.firstUsedDate
    ? `Opened ${formatShortDate(vial.firstUsedDate, today)}`
    : 'Not opened';
  return joinDetails(opening, isInStock(vial) && describeExpiry(vial, today));
}

function describeRunOut({ forecast, remainingMicros, isNeeded }: StockSummary, today: LocalDate) {
  if (remainingMicros === 0 && isNeeded)
    return 'Nothing usable is left. Add a vial when you have one.';
  switch (forecast.type) {
    case 'unscheduled':
      return 'No doses are coming up, so there is no run-out date.';
    case 'coversSchedule':
      return 'Enough for every dose to the end of your schedule.';
    case 'beyondHorizon':
      return 'Enough for more than two years of your schedule.';
    case 'runsOut':
      return forecast.lastDoseDate
        ? `Last full dose on ${formatMediumDate(forecast.lastDoseDate, today)}.`
        : `Not enough for your next dose, on ${formatMediumDate(forecast.shortfallDate, today)}.`;
  }
}

/** The run-out date, and whether the forecast draws from a vial past its expiry date. */
export function describeForecast(summary: StockSummary, today: LocalDate): string {
  const { forecast, currentVial, expiringVials } = summary;
  const runOutText = describeRunOut(summary, today);
  const expiringVial = expiringVials.find(({ id }) => id === currentVial?.id);
  if (!expiringVial || forecast.type !== 'runsOut' || forecast.doseCount === 0) return runOutText;
  const expiryText = isExpired(expiringVial, today)
    ? 'has expired'
    : 'expires before it is used up';
  return `${runOutText} This vial ${expiryText}.`;
}

export function describeStockNotice(notice: StockNotice, unit: DoseUnit, formatter: Formatter) {
  switch (notice.type) {
    case 'shortfall':
      return `Your stock was ${formatter.formatAmount(notice.shortfallMicros, unit)} short. Check Inventory.`;
    case 'beforeOpening':
      return 'This was before your vial was opened, so stock is unchanged.';
    case 'beforeCorrection':
      return 'This was before you corrected the vial, so it does not come off what is left.';
    case 'vialExpired':
      return 'It came from a vial that is past its expiry date.';
    case 'vialFinished':
      return 'That finished the vial.';
    case 'vialOpened':
      return 'A new vial is now in use.';
  }
}
