import { ListSection } from '@/components/list/ListSection';
import { useToasts } from '@/components/overlays/ToastProvider';
import { QueryContent } from '@/components/QueryContent';
import { RECORD_KINDS, type RecordKind } from '@/domain/import/importRecord';
import { RECORD_KIND_LABELS } from '@/lib/describeImport';
import { pluralize } from '@/lib/formatText';
import { useCountExportRecordsQuery, useExportSpreadsheetMutation } from '@/store/export.api';
import { useFormatter } from '@/store/hooks';

import { ShareRow } from './ShareRow';

const RECORD_NOUNS: Record<RecordKind, [singular: string, plural?: string]> = {
  protocol: ['compound'],
  dose: ['dose'],
  biometric: ['entry', 'entries'],
  lab: ['result'],
};

export function ExportSection() {
  const countsQuery = useCountExportRecordsQuery();
  const [exportSpreadsheet, { isLoading, originalArgs }] = useExportSpreadsheetMutation();
  const { formatNumber } = useFormatter();
  const { showError } = useToasts();
  const describeCount = (kind: RecordKind, count: number) =>
    count === 0
      ? 'Nothing to export yet'
      : `${formatNumber(count)} ${pluralize(count, ...RECORD_NOUNS[kind])}`;

  return (
    <QueryContent query={countsQuery}>
      {(counts) => (
        <ListSection
          title="Export spreadsheets"
          footer="CSV files that open in Excel, Numbers and Google Sheets."
        >
          {RECORD_KINDS.map((kind) => (
            <ShareRow
              key={kind}
              kind={kind}
              description={describeCount(kind, counts[kind])}
              accessibilityLabel={`Export ${RECORD_KIND_LABELS[kind].toLowerCase()}, ${describeCount(kind, counts[kind])}`}
              isSharing={isLoading && originalArgs === kind}
              isDisabled={isLoading || counts[kind] === 0}
              onPress={() => exportSpreadsheet(kind).unwrap().catch(showError)}
            />
          ))}
        </ListSection>
      )}
    </QueryContent>
  );
}
