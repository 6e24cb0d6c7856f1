import Activity from 'lucide-react-native/icons/activity';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/list/ListSection';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { QueryContent } from '@/components/QueryContent';
import { BIOMETRIC_TYPES } from '@/domain/biometrics/biometric';
import { Page } from '@/layouts/Page.layout';
import { formatRecentDate } from '@/lib/formatBiometric';
import type { BiometricSummary } from '@/services/biometrics.service';
import { useGetBiometricOverviewQuery } from '@/store/biometrics.api';
import { useTodayDate } from '@/store/hooks';

import { BiometricEditorSheet } from './BiometricEditor.sheet';
import { BiometricChartCard } from './components/BiometricChartCard';
import { SummaryRow } from './components/SummaryRow';

function Overview({ summaries, onAdd }: { summaries: BiometricSummary[]; onAdd: () => void }) {
  const [first] = summaries;
  return (
    <>
      {!first && (
        <EmptyState
          icon={Activity}
          title="See how you respond"
          message="Record your weight, glucose, blood pressure or side effects, and follow them beside your doses."
        >
          <Button label="Add your first entry" onPress={onAdd} />
        </EmptyState>
      )}
      {first && first.type !== 'note' && (
        <BiometricChartCard key={first.type} type={first.type} dateRange={first.dateRange} />
      )}
      <ListSection>
        {BIOMETRIC_TYPES.map((type) => (
          <SummaryRow
            key={type}
            type={type}
            summary={summaries.find((summary) => summary.type === type)}
          />
        ))}
      </ListSection>
    </>
  );
}

export function BiometricsScreen() {
  const query = useGetBiometricOverviewQuery();
  const today = useTodayDate();
  const openSheet = useOpenSheet();
  const addEntry = () => openSheet(<BiometricEditorSheet initialType={query.data?.[0]?.type} />);
  const latestDate = query.data
    ?.map(({ dateRange }) => dateRange.endDate)
    .sort()
    .at(-1);

  return (
    <Page
      title="Biometrics"
      subtitle={
        latestDate ? `Last entry ${formatRecentDate(latestDate, today)}` : 'Measurements and notes'
      }
      action={{ icon: Plus, label: 'Add entry', onPress: addEntry }}
    >
      <QueryContent query={query}>
        {(summaries) => <Overview summaries={summaries} onAdd={addEntry} />}
      </QueryContent>
    </Page>
  );
}
