import Pencil from 'lucide-react-native/icons/pencil';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { useState } from 'react';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { DoseMarkerSection } from '@/components/charts/DoseMarkerSection';
import { useEdgeOnlyBackSwipe } from '@/components/charts/useEdgeOnlyBackSwipe';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/list/ListSection';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { QueryContent } from '@/components/QueryContent';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import type { MarkerDetail } from '@/services/labMarkers.service';
import { useGetMarkerDetailQuery } from '@/store/labs.api';

import { MarkerChartCard } from './components/MarkerChartCard';
import { ResultRow } from './components/ResultRow';
import { MarkerNameSheet } from './MarkerName.sheet';

const PAGE_SIZE = 12;

function MarkerContent({ marker, onShowOlder }: { marker: MarkerDetail; onShowOlder: () => void }) {
  const hasUntimedResult = marker.results.some(({ collectedAt }) => collectedAt === null);
  const drawTimeHint = hasUntimedResult
    ? ' Add a report’s draw time to see how long after each dose it was.'
    : '';
  return (
    <>
      <MarkerChartCard marker={marker} />
      {marker.trends.length > 0 && <DoseMarkerSection />}
      <ListSection
        title="Results"
        footer={`Flags compare each result with the range on its own report, and are not medical advice.${drawTimeHint}`}
      >
        {marker.results.map((result) => (
          <ResultRow key={result.id} result={result} trends={marker.trends} />
        ))}
      </ListSection>
      {marker.resultCount > marker.results.length && (
        <Button label="Show older results" variant="secondary" onPress={onShowOlder} />
      )}
    </>
  );
}

export function LabMarkerScreen({ route, navigation }: ScreenProps<'LabMarker'>) {
  const { qualifiedName } = route.params;
  const [resultLimit, setResultLimit] = useState(PAGE_SIZE);
  const query = useGetMarkerDetailQuery({ qualifiedName, resultLimit });
  const { requireAccess } = useFeatureAccess();
  const openSheet = useOpenSheet();
  useEdgeOnlyBackSwipe();
  const marker = query.data;
  const editAction = marker?.results.length
    ? {
        icon: Pencil,
        label: 'Rename or merge',
        onPress: () =>
          requireAccess('labs') &&
          openSheet(<MarkerNameSheet qualifiedName={qualifiedName} marker={marker} />),
      }
    : undefined;

  return (
    <Page title={marker?.displayName ?? qualifiedName} action={editAction}>
      <QueryContent query={query}>
        {(loadedMarker) =>
          loadedMarker.results.length > 0 ? (
            <MarkerContent
              marker={loadedMarker}
              onShowOlder={() => setResultLimit(resultLimit + PAGE_SIZE)}
            />
          ) : (
            <EmptyState
              icon={TestTubes}
              title="No results left"
              message="No report has this marker any more."
            >
              <Button label="Back to Labs" onPress={() => navigation.popTo('Labs')} />
            </EmptyState>
          )
        }
      </QueryContent>
    </Page>
  );
}
