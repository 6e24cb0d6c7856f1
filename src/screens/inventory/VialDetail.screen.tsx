import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import { isExpired, isInStock } from '@/domain/stock/vial';
import { Page } from '@/layouts/Page.layout';
import { describeVialDates, describeVialState, describeVialTurn } from '@/lib/describeStock';
import type { ScreenProps } from '@/navigation/routes';
import type { VialDetail } from '@/services/inventory.service';
import { useTodayDate } from '@/store/hooks';
import { useGetVialDetailQuery } from '@/store/inventory.api';

import { MovementList } from './components/MovementList';
import { RemainingAmount } from './components/RemainingAmount';
import { VialGauge } from './components/VialGauge';
import { useVialActions } from './hooks/useVialActions';
import { VialEditorSheet } from './VialEditor.sheet';

function VialContent({ vial, compound, movements }: VialDetail) {
  const today = useTodayDate();
  const actions = useVialActions(vial, compound);
  const hasStock = isInStock(vial);
  const hasExpired = hasStock && isExpired(vial, today);
  const turnText = describeVialTurn(vial, today);
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-5 py-1 pl-1">
          <VialGauge vial={vial} color={compound.color} height={124} />
          <View className="flex-1 gap-1">
            <View className="flex-row flex-wrap gap-1.5">
              <Badge
                label={describeVialState(vial, today)}
                tone={vial.state === 'active' ? 'accent' : 'muted'}
              />
              {hasExpired && <Badge label="Expired" tone="danger" />}
            </View>
            <RemainingAmount vial={vial} unit={compound.unit} />
            <Text variant="secondary">{describeVialDates(vial, today)}</Text>
            {vial.lotNumber && <Text variant="secondary">{`Lot ${vial.lotNumber}`}</Text>}
          </View>
        </View>
        {turnText && (
          <>
            <Text variant="secondary" className="px-1">
              {turnText}
            </Text>
            <Button
              label={vial.firstUsedDate === null ? 'Open this vial' : 'Use this vial'}
              onPress={actions.activate}
            />
          </>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Correct amount"
            variant="secondary"
            className="grow"
            onPress={actions.correct}
          />
          {hasStock && (
            <Button
              label="Discard vial"
              variant="secondary"
              className="grow"
              onPress={actions.discard}
            />
          )}
        </View>
      </Card>
      <MovementList vial={vial} compound={compound} movements={movements} />
      {!movements.some(({ type }) => type === 'dose') && (
        <Button label="Delete vial" variant="dangerText" onPress={actions.remove} />
      )}
    </>
  );
}

export function VialDetailScreen({ route }: ScreenProps<'VialDetail'>) {
  const query = useGetVialDetailQuery(route.params.vialId);
  const openSheet = useOpenSheet();
  const { requireAccess } = useFeatureAccess();
  const detail = query.data;

  function editVial() {
    if (!detail || !requireAccess('inventory')) return;
    void openSheet(<VialEditorSheet compound={detail.compound} editedVial={detail.vial} />);
  }

  return (
    <Page
      title="Vial"
      subtitle={detail?.compound.name}
      action={{ icon: Pencil, label: 'Edit vial', onPress: editVial }}
    >
      <QueryContent query={query}>{(data) => <VialContent {...data} />}</QueryContent>
    </Page>
  );
}
