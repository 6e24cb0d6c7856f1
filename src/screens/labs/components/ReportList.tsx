import { useNavigation } from '@react-navigation/native';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { formatDatePattern } from '@/lib/formatDate';
import { formatCount, joinDetails } from '@/lib/formatText';
import type { LabReportSummary } from '@/services/labs.service';
import { useListLabReportsQuery } from '@/store/labs.api';

const PAGE_SIZE = 25;

function describeReport({ labName, resultCount, lowCount, highCount }: LabReportSummary): string {
  const counts = joinDetails(
    formatCount(resultCount, 'result'),
    highCount > 0 && `${highCount} high`,
    lowCount > 0 && `${lowCount} low`,
  );
  return labName ? `${labName}\n${counts}` : counts;
}

export function ReportList() {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  // The extra report tells whether there are older ones.
  const query = useListLabReportsQuery(limit + 1);

  return (
    <QueryContent query={query}>
      {(reports) => (
        <>
          <ListSection>
            {reports.slice(0, limit).map((report) => (
              <ListRow
                key={report.id}
                icon={TestTubes}
                title={formatDatePattern(report.date, 'd MMMM yyyy')}
                description={describeReport(report)}
                onPress={() => navigation.navigate('LabReport', { reportId: report.id })}
              />
            ))}
          </ListSection>
          {reports.length > limit && (
            <Button
              label="Show older reports"
              variant="secondary"
              onPress={() => setLimit(limit + PAGE_SIZE)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
