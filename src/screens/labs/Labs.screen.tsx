import TestTubes from 'lucide-react-native/icons/test-tubes';
import { useState } from 'react';

import { LockedArea } from '@/components/billing/LockedArea';
import { LockedNotice } from '@/components/billing/LockedNotice';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { useEdgeOnlyBackSwipe } from '@/components/charts/useEdgeOnlyBackSwipe';
import { EmptyState } from '@/components/EmptyState';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { QueryContent } from '@/components/QueryContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Page } from '@/layouts/Page.layout';
import { useListLatestMarkersQuery } from '@/store/labs.api';

import { AddLabReportSheet } from './AddLabReport.sheet';
import { MarkerList } from './components/MarkerList';
import { ReportList } from './components/ReportList';

const VIEW_OPTIONS = [
  { value: 'markers', label: 'Markers' },
  { value: 'reports', label: 'Reports' },
] as const;

export function LabsScreen() {
  const query = useListLatestMarkersQuery();
  const { isAllowed, requireAccess } = useFeatureAccess();
  const openSheet = useOpenSheet();
  useEdgeOnlyBackSwipe();
  const [view, setView] = useState<'markers' | 'reports'>('markers');
  const isPaid = isAllowed('labs');
  const addButton = (
    <Button
      label="Add lab report"
      onPress={() => requireAccess('labs') && openSheet(<AddLabReportSheet />)}
    />
  );

  const emptyState = isPaid ? (
    <EmptyState
      icon={TestTubes}
      title="Follow your bloodwork"
      message="Add a report to see each marker against its range, over time and beside your doses."
    >
      {addButton}
    </EmptyState>
  ) : (
    <LockedArea feature="labs" />
  );

  return (
    <Page title="Labs" footer={query.data?.length ? addButton : null}>
      <QueryContent query={query}>
        {(markers) =>
          markers.length === 0 ? (
            emptyState
          ) : (
            <>
              {!isPaid && <LockedNotice feature="labs" />}
              <SegmentedControl
                label="View"
                options={VIEW_OPTIONS}
                value={view}
                onChange={setView}
              />
              {view === 'markers' ? <MarkerList markers={markers} /> : <ReportList />}
            </>
          )
        }
      </QueryContent>
    </Page>
  );
}
