import Package from 'lucide-react-native/icons/package';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { createResolver } from '@/components/form/createResolver';
import { FormTextField } from '@/components/form/FormTextField';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { Compound } from '@/domain/compound/compound';
import type { Vial } from '@/domain/stock/vial';
import { formatCount } from '@/lib/formatText';
import { useGetDoseEntryQuery } from '@/store/dose.api';
import { toErrorDescription } from '@/store/errors';
import { useFormatter, useLocaleSettings } from '@/store/hooks';
import { useAddVialsMutation, useUpdateVialMutation } from '@/store/inventory.api';

import { VialAmountFields } from './components/VialAmountFields';
import { VialDateField } from './components/VialDateField';
import { createVialFormSchema, type VialFormOutput, type VialFormValues } from './vialForm';

interface VialEditorProps {
  compound: Compound;
  editedVial?: Vial;
  /** Supplies the amount and threshold of new vials. */
  templateVial?: Vial;
}

export function VialEditorSheet({ compound, editedVial, templateVial }: VialEditorProps) {
  const { close } = useSheet();
  const { confirm } = useDialogs();
  const { showToast } = useToasts();
  const { formatAmount, formatAmountInput } = useFormatter();
  const { decimalSeparator } = useLocaleSettings();
  const [addVials] = useAddVialsMutation();
  const [updateVial] = useUpdateVialMutation();
  const doseOptions = useGetDoseEntryQuery({ type: 'manual' }, { refetchOnMountOrArgChange: true })
    .data?.options;
  const doseMicros =
    doseOptions?.find((option) => option.compound.id === compound.id)?.amountMicros ??
    compound.defaultDoseMicros;

  const { totalMicros = 0, lowThresholdMicros = 0 } = editedVial ?? templateVial ?? {};
  const toText = (micros: number) => (micros === 0 ? '' : formatAmountInput(micros));
  const form = useForm<VialFormValues, unknown, VialFormOutput>({
    defaultValues: {
      amount: { amountMode: 'total', total: toText(totalMicros), volume: '', concentration: '' },
      vialCount: '1',
      remaining: '',
      lowThreshold: toText(lowThresholdMicros),
      lotNumber: editedVial?.lotNumber ?? '',
      openedDate: editedVial?.firstUsedDate ?? null,
      expiryDate: editedVial?.expiryDate ?? null,
    },
    resolver: createResolver(createVialFormSchema(decimalSeparator)),
  });
  const { control, formState } = form;
  const isOpened = useWatch({ control, name: 'openedDate' }) !== null;

  const confirmSmallVial = (micros: number) =>
    confirm({
      title: 'Less than one dose?',
      message: `This vial holds ${formatAmount(micros, compound.unit)}, and your dose is ${formatAmount(doseMicros, compound.unit)}. Check that the amount is in ${compound.unit}.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change amount',
    });

  function saveVials({ amount, lowThreshold, vialCount, remaining, ...values }: VialFormOutput) {
    const fields = { ...values, ...amount, lowThresholdMicros: lowThreshold };
    if (!editedVial) {
      return addVials({
        ...fields,
        compoundId: compound.id,
        vialCount,
        remainingMicros: remaining,
      });
    }
    // An opened date that comes from the first dose keeps following that dose until it is edited.
    const isDateEdited = fields.openedDate !== editedVial.firstUsedDate;
    const openedDate = isDateEdited ? fields.openedDate : editedVial.openedDate;
    return updateVial({ ...fields, id: editedVial.id, openedDate });
  }

  const submit = form.handleSubmit(async (values) => {
    const micros = values.amount.totalMicros;
    const isSuspect = micros < doseMicros && micros !== editedVial?.totalMicros;
    if (isSuspect && !(await confirmSmallVial(micros))) return;
    const { error } = await saveVials(values);
    if (error) {
      const { details, userMessage } = toErrorDescription(error);
      const name = details.field === 'remainingMicros' ? 'remaining' : 'root';
      return form.setError(name, { message: userMessage });
    }
    close();
    showToast({
      message: editedVial ? 'Vial saved' : `${formatCount(values.vialCount, 'vial')} added`,
    });
  });

  return (
    <Sheet
      title={editedVial ? 'Edit vial' : 'Add vials'}
      subtitle={compound.name}
      leading={<IconBadge icon={Package} color={`compound-${compound.color}`} />}
      isDirty={formState.isDirty}
      footer={
        <>
          {formState.errors.root?.message && (
            <Notice tone="danger" message={formState.errors.root.message} />
          )}
          <Button
            label={editedVial ? 'Save vial' : 'Add to inventory'}
            isDisabled={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <VialAmountFields control={control} unit={compound.unit} doseMicros={doseMicros} />
      <View className="flex-row gap-3">
        {!editedVial && (
          <FormTextField
            control={control}
            name="vialCount"
            label="Number of vials"
            keyboardType="number-pad"
            selectTextOnFocus
            className="flex-1"
          />
        )}
        <FormTextField
          control={control}
          name="lotNumber"
          label="Lot number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
        />
      </View>
      <View className="flex-row flex-wrap gap-3">
        {editedVial?.firstUsedDate !== null && (
          <VialDateField
            control={control}
            name="openedDate"
            isClearable={!editedVial}
            onClear={() => form.resetField('remaining')}
          />
        )}
        <VialDateField control={control} name="expiryDate" />
      </View>
      {!editedVial && isOpened && (
        <FormTextField
          control={control}
          name="remaining"
          label="Left in the opened vial"
          placeholder="Still full"
          suffix={compound.unit}
          hint="Doses you logged before now are not taken off."
          keyboardType="decimal-pad"
        />
      )}
      <FormTextField
        control={control}
        name="lowThreshold"
        label="Low-stock threshold"
        placeholder="Optional"
        suffix={compound.unit}
        hint="Warns when all your vials together hold this much or less."
        keyboardType="decimal-pad"
      />
    </Sheet>
  );
}
