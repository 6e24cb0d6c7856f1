import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TextField } from '@/components/form/TextField';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { REPORT_SECTIONS, type ReportSection } from '@/domain/report/report';
import { Page } from '@/layouts/Page.layout';
import { REPORT_SECTION_TITLES } from '@/lib/report/reportOptions';
import type { ScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/store/errors';
import { useTodayDate } from '@/store/hooks';
import { useGetEarliestRecordDateQuery, useShareReportMutation } from '@/store/report.api';

import { getPeriodRange, ReportPeriodCard } from './components/ReportPeriodCard';

const SECTION_DESCRIPTIONS: Record<ReportSection, string> = {
  protocol: 'Compounds, schedules and each change',
  adherence: 'Doses taken, skipped and missed',
  charts: 'Weight, glucose and blood pressure',
  labs: 'Results with their ranges and flags',
  notes: 'Your notes and side effects',
};

export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const today = useTodayDate();
  const earliestDateQuery = useGetEarliestRecordDateQuery();
  const [shareReport, { isLoading, error }] = useShareReportMutation();
  const [range, setRange] = useState(() => getPeriodRange('3M', today));
  const [sections, setSections] = useState<readonly ReportSection[]>(REPORT_SECTIONS);
  const [personName, setPersonName] = useState('');

  const toggleSection = (section: ReportSection) =>
    setSections(
      sections.includes(section)
        ? sections.filter((other) => other !== section)
        : [...sections, section],
    );

  const footer = (
    <>
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
      <Button
        icon={Share}
        label={sections.length === 0 ? 'Choose at least one section' : 'Create PDF'}
        isDisabled={sections.length === 0}
        isLoading={isLoading}
        onPress={() => shareReport({ range, sections, personName })}
      />
    </>
  );

  return (
    <Page title="Report" footer={earliestDateQuery.data ? footer : undefined}>
      <QueryContent query={earliestDateQuery}>
        {(earliestDate) =>
          earliestDate === null ? (
            <EmptyState
              icon={FileText}
              title="Nothing to report yet"
              message="Once you have logged doses, biometrics or labs, you can make a PDF for your doctor here."
            >
              <Button label="Import a spreadsheet" onPress={() => navigation.navigate('Import')} />
            </EmptyState>
          ) : (
            <>
              <ReportPeriodCard range={range} earliestDate={earliestDate} onChange={setRange} />
              <ListSection title="Sections">
                {REPORT_SECTIONS.map((section) => (
                  <ChoiceRow
                    key={section}
                    role="checkbox"
                    title={REPORT_SECTION_TITLES[section]}
                    description={SECTION_DESCRIPTIONS[section]}
                    isSelected={sections.includes(section)}
                    onPress={() => toggleSection(section)}
                  />
                ))}
              </ListSection>
              <TextField
                label="Your name (optional)"
                hint="Printed on the report, and not saved."
                value={personName}
                maxLength={MAX_NAME_LENGTH}
                autoComplete="name"
                autoCapitalize="words"
                onChangeText={setPersonName}
              />
            </>
          )
        }
      </QueryContent>
    </Page>
  );
}
