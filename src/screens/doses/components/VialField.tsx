import { useController, useWatch, type Control } from 'react-hook-form';

import { PickerField } from '@/components/form/PickerField';
import { usePickers } from '@/components/overlays/usePickers';
import { Text } from '@/components/Text';
import type { DoseUnit } from '@/domain/compound/compound';
import type { DoseLog } from '@/domain/dose/doseLog';
import type { Vial } from '@/domain/stock/vial';
import { describeVialDates, VIAL_STATE_LABELS } from '@/lib/describeStock';
import { joinDetails } from '@/lib/formatText';
import { useFormatter, useTodayDate } from '@/store/hooks';

import { AUTOMATIC_VIAL, NO_VIAL, type DoseFormOutput, type DoseFormValues } from '../doseForm';

interface VialFieldProps {
  control: Control<DoseFormValues, unknown, DoseFormOutput>;
  /** In draw order. */
  vials: Vial[];
  unit: DoseUnit;
  log: DoseLog | null;
}

export function VialField({ control, vials, unit, log }: VialFieldProps) {
  const { pickOption } = usePickers();
  const { formatAmount } = useFormatter();
  const today = useTodayDate();
  const { value, onChange } = useController({ control, name: 'vialChoice' }).field;
  const date = useWatch({ control, name: 'date' });

  const drawnVials = vials.filter(({ id }) => log?.deductions.some(({ vialId }) => vialId === id));
  const currentDescription =
    drawnVials.map((vial) => describeVialDates(vial, today)).join('\n') || 'Nothing was drawn';
  const isEditingDraw = log?.status === 'taken';
  const options = [
    isEditingDraw
      ? { value: AUTOMATIC_VIAL, label: 'As logged', description: currentDescription }
      : {
          value: AUTOMATIC_VIAL,
          label: 'Automatic',
          description: 'The vial in use, then the next',
        },
    ...vials.map((vial) => ({
      value: vial.id,
      label: `${VIAL_STATE_LABELS[vial.state]} · ${formatAmount(vial.remainingMicros, unit)} left`,
      description: joinDetails(
        describeVialDates(vial, today),
        vial.lotNumber && `Lot ${vial.lotNumber}`,
      ),
    })),
    { value: NO_VIAL, label: 'No vial', description: 'Leaves your stock unchanged' },
  ];
  const predatesVial = !log && value === AUTOMATIC_VIAL && date < (vials[0]?.firstUsedDate ?? '');

  return (
    <>
      <PickerField
        label="Vial"
        value={options.find((option) => option.value === value)?.label ?? ''}
        onPress={async () =>
          onChange((await pickOption({ title: 'Draw from', options, value })) ?? value)
        }
      />
      {predatesVial && (
        <Text variant="secondary" className="-mt-2 px-2">
          This is before your vial was opened. Pick a vial if the dose should come out of it.
        </Text>
      )}
    </>
  );
}
