import { useController, useWatch, type Control } from 'react-hook-form';

import { FormTextField } from '@/components/form/FormTextField';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { DoseUnit } from '@/domain/compound/compound';
import { pluralize } from '@/lib/formatText';
import { useFormatter, useLocaleSettings } from '@/store/hooks';

import { createVialAmountSchema, type VialFormOutput, type VialFormValues } from '../vialForm';

interface VialAmountFieldsProps {
  control: Control<VialFormValues, unknown, VialFormOutput>;
  unit: DoseUnit;
  doseMicros: number;
}

export function VialAmountFields({ control, unit, doseMicros }: VialAmountFieldsProps) {
  const { formatAmount, formatNumber } = useFormatter();
  const { decimalSeparator } = useLocaleSettings();
  const mode = useController({ control, name: 'amount.amountMode' }).field;
  const amountValues = useWatch({ control, name: 'amount' });
  const totalMicros =
    createVialAmountSchema(decimalSeparator).safeParse(amountValues).data?.totalMicros;
  const fieldProps = { control, keyboardType: 'decimal-pad' } as const;

  function renderPreview() {
    const dose = formatAmount(doseMicros, unit);
    // Peptides are dosed in mcg and labelled in mg.
    const unitHint = unit === 'mcg' ? ` 1 mg is ${formatNumber(1_000)} mcg.` : '';
    if (totalMicros === undefined) {
      return (
        <Notice
          title={`Counted in ${unit}`}
          message={`The same unit as your dose of ${dose}.${unitHint}`}
        />
      );
    }
    const doseCount = Math.floor(totalMicros / doseMicros);
    return (
      <Notice
        tone={doseCount === 0 ? 'warning' : 'accent'}
        title={`${formatAmount(totalMicros, unit)} in each vial`}
        message={
          doseCount === 0
            ? `Less than one dose of ${dose}.${unitHint}`
            : `About ${formatNumber(doseCount)} ${pluralize(doseCount, 'dose')} of ${dose}.`
        }
      />
    );
  }

  return (
    <>
      {unit !== 'mL' && (
        <SegmentedControl
          label="How the label gives the amount"
          options={[
            { value: 'total', label: `Total ${unit}` },
            { value: 'volume', label: 'By volume' },
          ]}
          value={mode.value}
          onChange={mode.onChange}
        />
      )}
      {mode.value === 'total' ? (
        <FormTextField {...fieldProps} name="amount.total" label="Amount per vial" suffix={unit} />
      ) : (
        <>
          <FormTextField {...fieldProps} name="amount.volume" label="Volume" suffix="mL" />
          <FormTextField
            {...fieldProps}
            name="amount.concentration"
            label="Concentration"
            suffix={`${unit}/mL`}
          />
        </>
      )}
      {renderPreview()}
    </>
  );
}
