import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ReportExtraction } from '@/domain/labImport/mergeExtractions';
import { describeDuplicateReport, formatPageNumbers } from '@/lib/describeExtraction';
import { formatCount } from '@/lib/formatText';
import type { DuplicateReport } from '@/services/labImport.service';
import { useTodayDate } from '@/store/hooks';

interface ReviewNoticesProps {
  report: ReportExtraction;
  duplicate?: DuplicateReport | null;
}

export function ReviewNotices({ report, duplicate }: ReviewNoticesProps) {
  const navigation = useNavigation();
  const today = useTodayDate();
  const { rows, date, emptyPageIndexes } = report;
  if (rows.length === 0) return null;

  return (
    <>
      <Text variant="secondary" className="px-2">
        {formatCount(rows.length, 'result')} read by AI, which can be wrong. Check the date and each
        value against the page.
      </Text>
      {duplicate && (
        <Notice
          tone="warning"
          title="You may have this report already"
          message={describeDuplicateReport(duplicate, today)}
          action={{
            label: 'View saved report',
            onPress: () => navigation.navigate('LabReport', { reportId: duplicate.reportId }),
          }}
        />
      )}
      {date === null && (
        <Notice tone="warning" message="No collection date was found. Choose it below." />
      )}
      {emptyPageIndexes.length > 0 && (
        <Notice message={`No results were found on ${formatPageNumbers(emptyPageIndexes)}.`} />
      )}
    </>
  );
}
