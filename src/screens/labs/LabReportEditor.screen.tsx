import { QueryContent } from '@/components/QueryContent';
import { getDrawTime } from '@/domain/labs/getDrawTime';
import { EMPTY_LAB_ROW } from '@/domain/labs/labReportRules';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useTodayDate } from '@/store/hooks';
import {
  useCreateLabReportMutation,
  useGetLabReportQuery,
  useUpdateLabReportMutation,
} from '@/store/labs.api';

import { LabReportForm } from './components/LabReportForm';

function NewReportForm({ onSaved }: { onSaved: (reportId: string) => void }) {
  const [createLabReport] = useCreateLabReportMutation();
  return (
    <LabReportForm
      title="New lab report"
      initialValues={{
        date: useTodayDate(),
        time: null,
        labName: '',
        decimalSeparator: null,
        rows: [EMPTY_LAB_ROW],
      }}
      onSubmit={(input) => createLabReport(input).unwrap()}
      onSaved={onSaved}
    />
  );
}

function ExistingReportForm({ reportId, onSaved }: { reportId: string; onSaved: () => void }) {
  const query = useGetLabReportQuery(reportId);
  const [updateLabReport] = useUpdateLabReportMutation();
  const report = query.data;
  if (!report) {
    return (
      <Page title="Edit report">
        <QueryContent query={query}>{() => null}</QueryContent>
      </Page>
    );
  }
  return (
    <LabReportForm
      title="Edit report"
      initialValues={{
        date: report.date,
        time: getDrawTime(report),
        labName: report.labName ?? '',
        decimalSeparator: report.decimalSeparator,
        rows: report.markers.map(({ id, ...row }) => ({ ...row, markerId: id })),
      }}
      onSubmit={async (input) => {
        await updateLabReport({ reportId, input }).unwrap();
        return reportId;
      }}
      onSaved={onSaved}
    />
  );
}

export function LabReportEditorScreen({ route, navigation }: ScreenProps<'LabReportEditor'>) {
  return route.params ? (
    <ExistingReportForm reportId={route.params.reportId} onSaved={navigation.goBack} />
  ) : (
    <NewReportForm onSaved={(reportId) => navigation.replace('LabReport', { reportId })} />
  );
}
