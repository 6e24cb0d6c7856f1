import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { createResolver } from '@/components/form/createResolver';
import { FormTextField } from '@/components/form/FormTextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import { createAmountField } from '@/domain/amount/numberFields';
import type { Compound } from '@/domain/compound/compound';
import type { Vial } from '@/domain/stock/vial';
import { getErrorMessage } from '@/store/errors';
import { useFormatter, useLocaleSettings } from '@/store/hooks';
import { useCorrectVialMutation } from '@/store/inventory.api';

export function VialCorrectionSheet({ vial, compound }: { vial: Vial; compound: Compound }) {
  const { close } = useSheet();
  const { showToast } = useToasts();
  const { formatAmount, formatAmountInput } = useFormatter();
  const { decimalSeparator } = useLocaleSettings();
  const [correctVial] = useCorrectVialMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { remaining: formatAmountInput(vial.remainingMicros) },
    resolver: createResolver(
      z.object({ remaining: createAmountField(decimalSeparator, { isZeroAllowed: true }) }),
    ),
  });

  const submit = handleSubmit(async ({ remaining: remainingMicros }) => {
    const { error } = await correctVial({ vialId: vial.id, remainingMicros });
    if (error) return setError('remaining', { message: getErrorMessage(error) });
    close();
    showToast({ message: `Corrected to ${formatAmount(remainingMicros, compound.unit)}` });
  });

  return (
    <Sheet
      title="Correct amount"
      subtitle={`${compound.name}, ${formatAmount(vial.totalMicros, compound.unit)} when full`}
      isDirty={formState.isDirty}
      footer={
        <Button label="Save correction" isDisabled={formState.isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        control={control}
        name="remaining"
        label="Left in the vial now"
        suffix={compound.unit}
        hint="For waste, a spill or a recount. No dose is added to your history."
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
    </Sheet>
  );
}
