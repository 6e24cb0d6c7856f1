import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useDialogs } from '@/components/overlays/DialogProvider';
import type { LabPage } from '@/domain/labImport/labPage';
import type { ReportExtraction } from '@/domain/labImport/mergeExtractions';
import {
  EMPTY_LAB_ROW,
  type LabReportFormValues,
  type LabReportInput,
} from '@/domain/labs/labReportRules';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { describeDuplicateReport } from '@/lib/describeExtraction';
import type { PickedDocument } from '@/platform/documentPicker';
import { LabReportForm } from '@/screens/labs/components/LabReportForm';
import type { LabOriginal } from '@/services/labImport.service';
import { useTodayDate } from '@/store/hooks';
import {
  useFindDuplicateReportQuery,
  useLazyFindDuplicateReportQuery,
  useSaveImportedReportMutation,
} from '@/store/labImport.api';

import { PageViewer } from './PageViewer';
import { ReviewNotices } from './ReviewNotices';

const VIEWER_HEIGHT_FRACTION = 0.3;
/** In a shorter window, the keyboard leaves room for the field or the page, not both. */
const MIN_HEIGHT_FOR_VIEWER_WITH_KEYBOARD = 800;

function PinnedViewer({ pages }: { pages: LabPage[] }) {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const viewerHeight = height * VIEWER_HEIGHT_FRACTION * (isKeyboardVisible ? 0.6 : 1);
  const isHidden = isKeyboardVisible && height < MIN_HEIGHT_FOR_VIEWER_WITH_KEYBOARD;
  return (
    <View
      className="border-b border-separator px-4 py-2.5"
      style={{ height: viewerHeight, display: isHidden ? 'none' : 'flex' }}
    >
      <PageViewer pages={pages} />
    </View>
  );
}

function toFormValues({ date, time, labName, rows }: ReportExtraction): LabReportFormValues {
  return {
    date,
    time,
    labName: labName?.slice(0, MAX_NAME_LENGTH) ?? '',
    decimalSeparator: null,
    rows: rows.length > 0 ? rows.map((row) => ({ ...EMPTY_LAB_ROW, ...row })) : [EMPTY_LAB_ROW],
  };
}

function toOriginal(pages: LabPage[], document: PickedDocument | null): LabOriginal {
  if (document) return { source: 'pdf', document };
  const images = pages.flatMap((page) => (page.type === 'photo' ? page.image : []));
  return { source: 'photo', images };
}

interface ReviewStepProps {
  report: ReportExtraction;
  pages: LabPage[];
  document: PickedDocument | null;
}

export function ReviewStep({ report, pages, document }: ReviewStepProps) {
  const navigation = useNavigation();
  const today = useTodayDate();
  const { confirm } = useDialogs();
  const { date, rows } = report;
  const { data: initialDuplicate } = useFindDuplicateReportQuery(date ? { date, rows } : skipToken);
  const [findDuplicateReport] = useLazyFindDuplicateReportQuery();
  const [saveImportedReport] = useSaveImportedReportMutation();

  async function saveReport(input: LabReportInput) {
    // The user may have corrected the date or the values since the first check.
    const duplicate = await findDuplicateReport(input).unwrap();
    const isConfirmed =
      !duplicate ||
      (await confirm({
        title: 'Save a second copy?',
        message: describeDuplicateReport(duplicate, today),
        confirmLabel: 'Save anyway',
      }));
    if (!isConfirmed) return null;
    return saveImportedReport({ input, original: toOriginal(pages, document) }).unwrap();
  }

  return (
    <LabReportForm
      title={rows.length > 0 ? 'Check the results' : 'Enter the results'}
      initialValues={toFormValues(report)}
      isUnsaved
      pinned={<PinnedViewer pages={pages} />}
      header={<ReviewNotices report={report} duplicate={initialDuplicate} />}
      onSubmit={saveReport}
      onSaved={(reportId) => navigation.dispatch(StackActions.replace('LabReport', { reportId }))}
    />
  );
}
