import { skipToken } from '@reduxjs/toolkit/query/react';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FigureRow } from '@/components/FigureRow';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import { QueryContent } from '@/components/QueryContent';
import { getDrawTime } from '@/domain/labs/getDrawTime';
import type { LabFlag, LabMarker, LabSource } from '@/domain/labs/labReport';
import { Page } from '@/layouts/Page.layout';
import { formatDatePattern } from '@/lib/formatDate';
import { describePrintedRange } from '@/lib/formatLab';
import { joinDetails, pluralize } from '@/lib/formatText';
import type { ScreenProps } from '@/navigation/routes';
import { useFormatter } from '@/store/hooks';
import { useDeleteLabReportMutation, useGetLabReportQuery } from '@/store/labs.api';

import { MarkerRow } from './components/MarkerRow';

const SOURCE_DESCRIPTIONS: Record<LabSource, string> = {
  photo: 'Read from photos.',
  pdf: 'Read from a PDF.',
  manual: 'Entered by hand.',
  import: 'Imported from a spreadsheet.',
};

function FlagCountCard({ markers }: { markers: LabMarker[] }) {
  const countFlag = (flag: LabFlag) => markers.filter((marker) => marker.flag === flag).length;
  return (
    <Card>
      <FigureRow
        figures={[
          { label: pluralize(markers.length, 'Result'), value: String(markers.length) },
          {
            label: 'Low',
            value: String(countFlag('low')),
            tone: countFlag('low') > 0 ? 'warning' : undefined,
          },
          { label: 'Normal', value: String(countFlag('normal')) },
          {
            label: 'High',
            value: String(countFlag('high')),
            tone: countFlag('high') > 0 ? 'danger' : undefined,
          },
        ]}
      />
    </Card>
  );
}

export function LabReportScreen({ route, navigation }: ScreenProps<'LabReport'>) {
  const { reportId } = route.params;
  const [deleteLabReport, deletion] = useDeleteLabReportMutation();
  // Skipping keeps the last data on screen while it closes, instead of a "not found" error.
  const query = useGetLabReportQuery(
    deletion.isLoading || deletion.isSuccess ? skipToken : reportId,
  );
  const { requireAccess } = useFeatureAccess();
  const { confirm } = useDialogs();
  const { showToast, showError } = useToasts();
  const { formatTime } = useFormatter();
  const report = query.data;
  const drawTime = report && getDrawTime(report);

  function openEditor(isTemplate: boolean) {
    if (requireAccess('labs')) navigation.navigate('LabReportEditor', { reportId, isTemplate });
  }

  async function deleteReport() {
    const isConfirmed = await confirm({
      title: 'Delete this report?',
      message: `Its results${report?.filePaths.length ? ' and its original' : ''} will be removed. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteLabReport(reportId);
    if (error) return showError(error);
    navigation.goBack();
    showToast({ message: 'Report deleted' });
  }

  return (
    <Page
      title={report ? formatDatePattern(report.date, 'd MMMM yyyy') : 'Lab report'}
      subtitle={joinDetails(report?.labName, drawTime && `Drawn at ${formatTime(drawTime)}`)}
      action={
        report && {
          icon: Pencil,
          label: 'Edit report',
          onPress: () => openEditor(false),
        }
      }
    >
      <QueryContent query={query}>
        {({ markers, filePaths, source, decimalSeparator }) => (
          <>
            <FlagCountCard markers={markers} />
            {filePaths.length > 0 && (
              <ListSection>
                <ListRow
                  icon={FileText}
                  title="View original"
                  onPress={() => navigation.navigate('LabOriginal', { reportId })}
                />
              </ListSection>
            )}
            <ListSection footer={SOURCE_DESCRIPTIONS[source]}>
              {markers.map((marker) => (
                <MarkerRow
                  key={marker.id}
                  title={marker.name}
                  result={marker}
                  detail={describePrintedRange(marker, decimalSeparator)}
                />
              ))}
            </ListSection>
            <Button
              label="New report with these markers"
              icon={Plus}
              variant="secondary"
              onPress={() => openEditor(true)}
            />
            <Button label="Delete report" variant="dangerText" onPress={deleteReport} />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
