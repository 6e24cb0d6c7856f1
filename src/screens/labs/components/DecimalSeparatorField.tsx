import { useController } from 'react-hook-form';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { DecimalSeparator } from '@/domain/amount/parseDecimal';
import { parseLabNumber } from '@/domain/labs/labNumber';
import { useFormatter } from '@/store/hooks';

import type { LabFormControl } from './labFormControl';

interface DecimalSeparatorFieldProps {
  control: LabFormControl;
  /** The separator in effect, whether chosen or detected. */
  separator: DecimalSeparator | null;
  ambiguousNumber: string;
}

/** Shows both readings of a number such as `5,700`. The choice applies to the whole report. */
export function DecimalSeparatorField({
  control,
  separator,
  ambiguousNumber,
}: DecimalSeparatorFieldProps) {
  const { formatNumberInput } = useFormatter();
  const { field } = useController({ control, name: 'decimalSeparator' });
  const question = `What does ${ambiguousNumber} mean on this report?`;
  const options = (['.', ','] as const).map((value) => {
    const reading = parseLabNumber(ambiguousNumber, value) ?? 0;
    return {
      value,
      label: `${formatNumberInput(reading)} (${reading >= 1_000 ? 'thousands' : 'decimal'})`,
    };
  });
  return (
    <Card className="gap-2">
      <Text variant="label">{question}</Text>
      <SegmentedControl
        label={question}
        options={options}
        value={separator}
        onChange={field.onChange}
      />
    </Card>
  );
}
