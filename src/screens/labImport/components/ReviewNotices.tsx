import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { ReportExtraction } from '@/domain/labImport/mergeExtractions';
import { describeDuplicateReport, describeEmptyPages } from '@/lib/describeExtraction';
import { formatShortDate } from '@/lib/formatDate';
import { formatCount, formatList } from '@/lib/formatText';
import type { DuplicateReport } from '@/services/labImport.service';
import { useTodayDate } from '@/store/hooks';

interface ReviewNoticesProps {
  report: ReportExtraction;
  duplicate?: DuplicateReport | null;
}

export function ReviewNotices({ report, duplicate }: ReviewNoticesProps) {
  const navigation = useNavigation();
  const today = useTodayDate();
  const { rows, date, otherDates, emptyPageIndexes } = report;
  if (rows.length === 0) return null;

  const otherDatesText = formatList(otherDates.map((other) => formatShortDate(other, today)));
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
      {otherDates.length > 0 && (
        <Notice
          tone="warning"
          message={`Some pages are dated ${otherDatesText}. Remove the results of another draw, and import those separately.`}
        />
      )}
      {emptyPageIndexes.length > 0 && <Notice message={describeEmptyPages(emptyPageIndexes)} />}
    </>
  );
}
