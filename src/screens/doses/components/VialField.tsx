import { useController, useWatch, type Control } from 'react-hook-form';

import { PickerField } from '@/components/form/PickerField';
import { usePickers } from '@/components/overlays/usePickers';
import { Text } from '@/components/Text';
import type { DoseLog } from '@/domain/dose/doseLog';
import { describeVialDates, describeVialState } from '@/lib/describeStock';
import { joinDetails } from '@/lib/formatText';
import type { DoseOption } from '@/services/doseEntry.service';
import { useFormatter, useTodayDate } from '@/store/hooks';

import { AUTOMATIC_VIAL, NO_VIAL, type DoseFormOutput, type DoseFormValues } from '../doseForm';

interface VialFieldProps {
  control: Control<DoseFormValues, unknown, DoseFormOutput>;
  doseOption: DoseOption;
  log: DoseLog | null;
}

export function VialField({ control, doseOption, log }: VialFieldProps) {
  const { compound, vials, firstDrawDate } = doseOption;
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
      label: `${describeVialState(vial, today)} · ${formatAmount(vial.remainingMicros, compound.unit)} left`,
      description: joinDetails(
        describeVialDates(vial, today),
        vial.lotNumber && `Lot ${vial.lotNumber}`,
      ),
    })),
    { value: NO_VIAL, label: 'No vial', description: 'Leaves your stock unchanged' },
  ];
  const isBeforeOpening = !isEditingDraw && value === AUTOMATIC_VIAL && date < firstDrawDate;

  return (
    <>
      <PickerField
        label="Vial"
        value={options.find((option) => option.value === value)?.label ?? ''}
        onPress={async () =>
          onChange((await pickOption({ title: 'Draw from', options, value })) ?? value)
        }
      />
      {isBeforeOpening && (
        <Text variant="secondary" className="-mt-2 px-2">
          This is before your vial was opened. Pick a vial if the dose should come out of it.
        </Text>
      )}
    </>
  );
}
