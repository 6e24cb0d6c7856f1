import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useWatch, type UseFormSetValue } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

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
const CHARACTER_WIDTH = 9;
const CELL_PADDING = 30;

// Results and ranges hold <, > and words, which the decimal keypad lacks.
const CELLS = [
  { field: 'valueText', label: 'Result', minWidth: 88, keyboardType: 'numbers-and-punctuation' },
  { field: 'unit', label: 'Unit', minWidth: 88, keyboardType: 'default' },
  { field: 'rangeText', label: 'Range', minWidth: 112, keyboardType: 'numbers-and-punctuation' },
] as const;

/** A cell grows with its text and wraps to its own line, so that the user can check all of it. */
function getCellWidth(text: string, minWidth: number): number {
  return Math.max(minWidth, text.length * CHARACTER_WIDTH + CELL_PADDING);
}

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
  const { fontScale } = useWindowDimensions();
  const [isEditingName, setIsEditingName] = useState(false);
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

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row gap-1">
        <FormTextField
          {...getFieldProps('name', 'Marker')}
          className="flex-1"
          onFocus={() => setIsEditingName(true)}
        />
        <View className="pt-2">
          <IconButton
            icon={Trash}
            variant="plain"
            label={`Remove row ${index + 1}`}
            onPress={onRemove}
          />
        </View>
      </View>
      {isEditingName && row.name ? (
        <MarkerSuggestions
          searchText={row.name}
          onSelect={({ name, unit }) => {
            setValue(`rows.${index}.name`, name, CHANGE_OPTIONS);
            if (!row.unit) setValue(`rows.${index}.unit`, unit, CHANGE_OPTIONS);
          }}
        />
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {CELLS.map(({ field, label, minWidth, keyboardType }) => (
          <View
            key={field}
            className="max-w-full grow"
            style={{ flexBasis: getCellWidth(row[field], minWidth) * fontScale }}
          >
            <FormTextField
              {...getFieldProps(field, label)}
              keyboardType={keyboardType}
              autoCapitalize="none"
              onFocus={() => setIsEditingName(false)}
            />
          </View>
        ))}
      </View>
      {ranges.length > 1 && (
        <>
          <Text variant="secondary" className="px-1">
            Several ranges are printed: {row.rangeText}
            {'\n'}Choose the one that applies to you.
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
