import { skipToken } from '@reduxjs/toolkit/query/react';

import { Notice } from '@/components/Notice';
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

export function LabReportEditorScreen({ route, navigation }: ScreenProps<'LabReportEditor'>) {
  const { params } = route;
  const today = useTodayDate();
  const query = useGetLabReportQuery(params?.reportId ?? skipToken);
  const [createLabReport] = useCreateLabReportMutation();
  const [updateLabReport] = useUpdateLabReportMutation();
  const report = query.data;
  const isNew = !params || params.isTemplate;
  const title = isNew ? 'New lab report' : 'Edit report';

  if (params && !report) {
    return (
      <Page title={title}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Page>
    );
  }

  if (report && !isNew) {
    return (
      <LabReportForm
        title={title}
        initialValues={{
          date: report.date,
          time: getDrawTime(report),
          labName: report.labName ?? '',
          decimalSeparator: report.decimalSeparator,
          rows: report.markers.map(({ id, ...row }) => ({ ...row, markerId: id })),
        }}
        onSubmit={async (input) => {
          await updateLabReport({ reportId: report.id, input }).unwrap();
          return report.id;
        }}
        onSaved={navigation.goBack}
      />
    );
  }

  const templateRows = report?.markers.map(({ name, unit, rangeText }) => ({
    ...EMPTY_LAB_ROW,
    name,
    unit,
    rangeText,
  }));
  return (
    <LabReportForm
      title={title}
      header={
        report && (
          <Notice message="Units and ranges are copied from the earlier report. Check them against the new one." />
        )
      }
      initialValues={{
        date: today,
        time: null,
        labName: report?.labName ?? '',
        decimalSeparator: null,
        rows: templateRows ?? [EMPTY_LAB_ROW],
      }}
      onSubmit={(input) => createLabReport(input).unwrap()}
      onSaved={(reportId) =>
        report
          ? navigation.popTo('LabReport', { reportId })
          : navigation.replace('LabReport', { reportId })
      }
    />
  );
}
