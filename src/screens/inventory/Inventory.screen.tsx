import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';

import { LockedArea } from '@/components/billing/LockedArea';
import { LockedNotice } from '@/components/billing/LockedNotice';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { usePickers } from '@/components/overlays/usePickers';
import { QueryContent } from '@/components/QueryContent';
import { Touchable } from '@/components/Touchable';
import type { Compound } from '@/domain/compound/compound';
import { hasStockWarning, type StockSummary } from '@/domain/stock/stockSummary';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useListCompoundsQuery } from '@/store/compound.api';
import { useTodayDate } from '@/store/hooks';
import { useListStockSummariesQuery } from '@/store/inventory.api';

import { LeadTimeRow } from './components/LeadTimeRow';
import { StockCard } from './components/StockCard';
import { useAddVials } from './hooks/useAddVials';

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>) {
  const summariesQuery = useListStockSummariesQuery(useTodayDate());
  const compounds = (useListCompoundsQuery().data ?? []).filter(({ isArchived }) => !isArchived);
  const isAllowed = useFeatureAccess().isAllowed('inventory');
  const { pickOption } = usePickers();
  const addVials = useAddVials();
  const findSummary = ({ id }: Compound) =>
    summariesQuery.data?.find(({ compound }) => compound.id === id);

  async function chooseCompound() {
    const options = compounds.map((value) => ({ value, label: value.name }));
    const compound =
      options.length === 1 ? compounds[0] : await pickOption({ title: 'Add vials of', options });
    if (compound) addVials(compound, findSummary(compound)?.newestVial);
  }

  const renderEmptyState = () => (
    <EmptyState
      icon={Package}
      title="No vials yet"
      message="Add what you have on hand. Each dose you log comes out of it, and you are warned before it runs low."
    >
      {compounds.length > 0 ? (
        <Button label="Add your first vial" onPress={chooseCompound} />
      ) : (
        <Button
          label="Add a compound first"
          onPress={() => navigation.navigate('CompoundEditor')}
        />
      )}
    </EmptyState>
  );

  function renderSummaries(summaries: StockSummary[]) {
    if (summaries.length === 0) {
      return isAllowed ? renderEmptyState() : <LockedArea feature="inventory" />;
    }
    const untrackedCompounds = compounds.filter((compound) => !findSummary(compound));
    return (
      <>
        {!isAllowed && <LockedNotice feature="inventory" />}
        {[...summaries]
          .sort((left, right) => Number(hasStockWarning(right)) - Number(hasStockWarning(left)))
          .map((summary) => (
            <Touchable
              key={summary.compound.id}
              onPress={() =>
                navigation.navigate('CompoundStock', { compoundId: summary.compound.id })
              }
            >
              <StockCard summary={summary} title={summary.compound.name} />
            </Touchable>
          ))}
        {isAllowed && untrackedCompounds.length > 0 && (
          <ListSection title="Not tracked">
            {untrackedCompounds.map((compound) => (
              <ListRow
                key={compound.id}
                icon={Plus}
                iconColor={`compound-${compound.color}`}
                title={compound.name}
                description="Add a vial to track its stock"
                onPress={() => addVials(compound)}
              />
            ))}
          </ListSection>
        )}
        {isAllowed && <LeadTimeRow />}
      </>
    );
  }

  const canAdd = isAllowed && compounds.length > 0;
  return (
    <Page
      title="Inventory"
      action={canAdd ? { icon: Plus, label: 'Add vials', onPress: chooseCompound } : undefined}
    >
      <QueryContent query={summariesQuery}>{renderSummaries}</QueryContent>
    </Page>
  );
}
