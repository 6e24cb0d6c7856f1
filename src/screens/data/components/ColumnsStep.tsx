import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { usePickers } from '@/components/overlays/usePickers';
import { Text } from '@/components/Text';
import {
  FIELDS_BY_KIND,
  findField,
  IMPORT_FIELDS,
  setColumnField,
} from '@/domain/import/importFields';
import { RECORD_KINDS } from '@/domain/import/importRecord';
import { findMissingColumns, suggestLayout } from '@/domain/import/recognizeLayout';
import { describeColumn, RECORD_KIND_LABELS } from '@/lib/describeImport';

import { createImportOptions, type ImportSession, type StepNamed } from '../hooks/useImportSession';
import { RECORD_KIND_ICONS } from '../recordKindIcons';
import { ImportPage } from './ImportPage';

const UNUSED_LABEL = 'Not imported';

interface ColumnsStepProps {
  session: ImportSession;
  step: StepNamed<'columns'>;
}

export function ColumnsStep({ session, step: { file, options } }: ColumnsStepProps) {
  const { headers } = file.spreadsheet;
  const { pickOption } = usePickers();
  const [layout, setLayout] = useState(() => options?.layout ?? suggestLayout('dose', headers));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const missingMessage = findMissingColumns(layout);

  async function chooseField(columnIndex: number, title: string) {
    const field = await pickOption({
      title,
      value: findField(layout, columnIndex),
      options: [
        { value: null, label: UNUSED_LABEL },
        ...FIELDS_BY_KIND[layout.kind].map((value) => ({
          value,
          label: IMPORT_FIELDS[value].label,
        })),
      ],
    });
    if (field !== undefined) setLayout(setColumnField(layout, columnIndex, field));
  }

  function submitLayout() {
    setIsSubmitted(true);
    if (!missingMessage)
      void session.reviewFile(file, { ...createImportOptions(layout), ...options, layout });
  }

  return (
    <ImportPage
      session={session}
      footer={
        <>
          {isSubmitted && missingMessage && <Notice tone="danger" message={missingMessage} />}
          <Button label="Continue" isLoading={session.isBusy} onPress={submitLayout} />
        </>
      }
    >
      <Card>
        <Text variant="headline" role="heading">
          What is in this file?
        </Text>
        <View role="radiogroup" aria-label="Kind of data" className="flex-row flex-wrap gap-2">
          {RECORD_KINDS.map((kind) => (
            <View key={kind} className="grow basis-2/5">
              <Chip
                icon={RECORD_KIND_ICONS[kind]}
                label={RECORD_KIND_LABELS[kind]}
                isSelected={kind === layout.kind}
                onPress={() => kind !== layout.kind && setLayout(suggestLayout(kind, headers))}
              />
            </View>
          ))}
        </View>
      </Card>
      <ListSection title="Tap a column to say what it holds">
        {headers.map((_, columnIndex) => {
          const { name, examples } = describeColumn(file.spreadsheet, columnIndex);
          const field = findField(layout, columnIndex);
          return (
            <ListRow
              key={columnIndex}
              title={name}
              description={examples}
              trailing={
                <View className="max-w-1/2 shrink">
                  <Badge
                    label={field ? IMPORT_FIELDS[field].label : UNUSED_LABEL}
                    tone={field ? 'accent' : 'muted'}
                  />
                </View>
              }
              onPress={() => chooseField(columnIndex, name)}
            />
          );
        })}
      </ListSection>
    </ImportPage>
  );
}
