import Trash from 'lucide-react-native/icons/trash-2';
import { useWatch, type UseFormSetValue } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormTextField } from '@/components/form/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { DecimalSeparator } from '@/domain/amount/parseDecimal';
import type { LabReportFormValues } from '@/domain/labs/labReportRules';
import { parseLabRow } from '@/domain/labs/parseLabRow';
import { listPrintedRanges } from '@/domain/labs/parseReferenceRange';
import { describeParsedRow } from '@/lib/formatLab';
import { useFormatter } from '@/store/hooks';

import { FlagBadge } from './FlagBadge';
import type { LabFormControl } from './labFormControl';
import { MarkerSuggestions } from './MarkerSuggestions';

const CHANGE_OPTIONS = { shouldDirty: true };

interface LabRowEditorProps {
  control: LabFormControl;
  setValue: UseFormSetValue<LabReportFormValues>;
  index: number;
  /** Null until the user has answered how the report writes numbers. */
  decimalSeparator: DecimalSeparator | null;
  onRemove: () => void;
}

/** One row of the review table, with how the app reads it. */
export function LabRowEditor({
  control,
  setValue,
  index,
  decimalSeparator,
  onRemove,
}: LabRowEditorProps) {
  const formatter = useFormatter();
  const row = useWatch({ control, name: `rows.${index}` });
  const ranges = listPrintedRanges(row.rangeText, decimalSeparator ?? '.');
  const parsedRow =
    decimalSeparator && row.valueText.trim() ? parseLabRow(row, decimalSeparator) : null;
  const getFieldProps = (field: 'name' | 'valueText' | 'unit' | 'rangeText', label: string) =>
    ({
      control,
      label,
      name: `rows.${index}.${field}`,
      'aria-label': `${label}, row ${index + 1}`,
      autoCorrect: false,
    }) as const;
  // Values and ranges hold <, > and words, which the decimal keypad lacks.
  const numberProps = { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'none' } as const;

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row gap-1">
        <FormTextField {...getFieldProps('name', 'Marker')} className="flex-1" />
        <View className="pt-2">
          <IconButton
            icon={Trash}
            variant="plain"
            label={`Remove row ${index + 1}`}
            onPress={onRemove}
          />
        </View>
      </View>
      {row.name && !row.valueText ? (
        <MarkerSuggestions
          searchText={row.name}
          onSelect={({ name, unit }) => {
            setValue(`rows.${index}.name`, name, CHANGE_OPTIONS);
            if (!row.unit) setValue(`rows.${index}.unit`, unit, CHANGE_OPTIONS);
          }}
        />
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <FormTextField
          {...getFieldProps('valueText', 'Result')}
          {...numberProps}
          className="grow basis-24"
        />
        <FormTextField
          {...getFieldProps('unit', 'Unit')}
          autoCapitalize="none"
          className="grow basis-24"
        />
        <FormTextField
          {...getFieldProps('rangeText', 'Range')}
          {...numberProps}
          className="grow basis-[120px]"
        />
      </View>
      {ranges.length > 1 && (
        <>
          <Text variant="secondary" className="px-1">
            Several ranges are printed. Choose the one that applies.
          </Text>
          <ChipGroup>
            {ranges.map(({ label }, rangeIndex) => (
              <Chip
                key={rangeIndex}
                label={label}
                isSelected={rangeIndex === row.rangeIndex}
                onPress={() =>
                  setValue(
                    `rows.${index}.rangeIndex`,
                    rangeIndex === row.rangeIndex ? null : rangeIndex,
                    CHANGE_OPTIONS,
                  )
                }
              />
            ))}
          </ChipGroup>
        </>
      )}
      {parsedRow && (
        <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 pl-1">
          <Text variant="secondary" className="shrink">
            {describeParsedRow(parsedRow, formatter)}
          </Text>
          <FlagBadge flag={parsedRow.flag} />
        </View>
      )}
    </Card>
  );
}
