import { hasStockWarning } from '@/domain/stock/stockSummary';
import { useTodayDate } from '@/store/hooks';
import { useListStockSummariesQuery } from '@/store/inventory.api';

/** The number of compounds whose stock is low or has a vial near its expiry date. */
export function useStockWarningCount(): number {
  const { data: summaries = [] } = useListStockSummariesQuery(useTodayDate());
  return summaries.filter(hasStockWarning).length;
}
