import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { LockedArea } from '@/components/billing/LockedArea';
import { LockedNotice } from '@/components/billing/LockedNotice';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/list/ListSection';
import { QueryContent } from '@/components/QueryContent';
import type { Compound } from '@/domain/compound/compound';
import type { StockSummary } from '@/domain/stock/stockSummary';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useListCompoundsQuery } from '@/store/compound.api';
import { useFormatter } from '@/store/hooks';
import { useGetStockSummaryQuery, useListPastVialsQuery } from '@/store/inventory.api';

import { StockCard } from './components/StockCard';
import { VialRow } from './components/VialRow';
import { useAddVials } from './hooks/useAddVials';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;

function PastVials({ compound }: { compound: Compound }) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useListPastVialsQuery({ compoundId: compound.id, limit });
  return (
    <QueryContent query={query}>
      {(page) =>
        page.vials.length > 0 && (
          <ListSection title="Past vials">
            {page.vials.map((vial) => (
              <VialRow key={vial.id} vial={vial} compound={compound} />
            ))}
            {page.hasMore && (
              <Button
                label="Show more"
                variant="text"
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
          </ListSection>
        )
      }
    </QueryContent>
  );
}

function VialLists({ summary }: { summary: StockSummary }) {
  const { formatAmount } = useFormatter();
  const { compound, inStockVials, remainingMicros, lowThresholdMicros } = summary;
  const totals = [
    inStockVials.length > 1 &&
      `Your stock is ${formatAmount(remainingMicros, compound.unit)}, drawn from the top down.`,
    lowThresholdMicros > 0 && `Low at ${formatAmount(lowThresholdMicros, compound.unit)} or less.`,
  ];
  return (
    <>
      <StockCard summary={summary} title="Current vial" />
      {inStockVials.length > 0 && (
        <ListSection title="On hand" footer={totals.filter(Boolean).join(' ') || undefined}>
          {inStockVials.map((vial) => (
            <VialRow key={vial.id} vial={vial} compound={compound} />
          ))}
        </ListSection>
      )}
      <PastVials compound={compound} />
    </>
  );
}

export function CompoundStockScreen({ route }: ScreenProps<'CompoundStock'>) {
  const { compoundId } = route.params;
  const summaryQuery = useGetStockSummaryQuery(compoundId);
  const compound = useListCompoundsQuery().data?.find(({ id }) => id === compoundId);
  const isAllowed = useFeatureAccess().isAllowed('inventory');
  const addVials = useAddVials();
  const openVialForm = () => compound && addVials(compound, summaryQuery.data?.newestVial);

  function renderSummary(summary: StockSummary | null) {
    if (summary) {
      return (
        <>
          {!isAllowed && <LockedNotice feature="inventory" />}
          <VialLists summary={summary} />
        </>
      );
    }
    if (!isAllowed) return <LockedArea feature="inventory" />;
    return (
      <EmptyState
        icon={Package}
        title="Stock is not tracked"
        message="Add a vial, and each dose you log comes out of it."
      >
        <Button label="Add a vial" onPress={openVialForm} />
      </EmptyState>
    );
  }

  return (
    <Page
      title={compound?.name ?? 'Stock'}
      subtitle="Stock"
      action={{ icon: Plus, label: 'Add vials', onPress: openVialForm }}
    >
      <QueryContent query={summaryQuery}>{renderSummary}</QueryContent>
    </Page>
  );
}
