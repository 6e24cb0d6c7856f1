import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { CompoundBadge } from '@/components/CompoundBadge';
import { createResolver } from '@/components/form/createResolver';
import { FormTextField } from '@/components/form/FormTextField';
import { ListSection } from '@/components/list/ListSection';
import { SwitchRow } from '@/components/list/SwitchRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { SegmentedControl } from '@/components/SegmentedControl';
import { isInjectionRoute } from '@/domain/compound/route';
import type { LocalDate } from '@/domain/time/localDate';
import type { Formatter } from '@/lib/createFormatter';
import { describeDoseSlot } from '@/lib/describeDoseSlot';
import { joinDetails } from '@/lib/formatText';
import type { DoseEntry, DoseOption, DoseTarget } from '@/services/doseEntry.service';
import { getErrorMessage } from '@/store/errors';
import { useAdapters, useFormatter, useLocaleSettings, useTodayDate } from '@/store/hooks';

import { DoseTimeFields } from './components/DoseTimeFields';
import { SiteField } from './components/SiteField';
import { VialField } from './components/VialField';
import {
  AUTOMATIC_VIAL,
  buildDoseFormValues,
  createDoseFormSchema,
  type DoseFormOutput,
  type DoseFormValues,
} from './doseForm';
import { useSaveDose } from './hooks/useSaveDose';
import { useDeleteDose } from './useDeleteDose';

const STATUS_OPTIONS = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
] as const;

function describeEntry({ dose, log }: DoseEntry, today: LocalDate, formatter: Formatter): string {
  if (dose) {
    const slotText = describeDoseSlot(dose.slot, dose.date, today);
    return joinDetails(slotText, formatter.formatTime(dose.time));
  }
  if (!log) return 'Log a dose';
  if (log.slot && log.scheduledDate) return describeDoseSlot(log.slot, log.scheduledDate, today);
  return log.isImported ? 'Imported' : 'Logged by hand';
}

interface DoseEditorProps {
  target: DoseTarget;
  entry: DoseEntry;
  initialOption: DoseOption;
}

export function DoseEditorSheet({ target, entry, initialOption }: DoseEditorProps) {
  const { clock } = useAdapters();
  const { close } = useSheet();
  const formatter = useFormatter();
  const today = useTodayDate();
  const { decimalSeparator } = useLocaleSettings();
  const [option, setOption] = useState(initialOption);
  const { compound, vials } = option;
  const { log } = entry;

  const [defaultValues] = useState(() =>
    buildDoseFormValues({ target, entry, option }, formatter, clock.getNow()),
  );
  const form = useForm<DoseFormValues, unknown, DoseFormOutput>({
    defaultValues,
    resolver: createResolver(createDoseFormSchema(decimalSeparator, clock)),
  });
  const { control, formState } = form;
  const [status, site, isExtra] = useWatch({ control, name: ['status', 'site', 'isExtra'] });
  const saveDose = useSaveDose(entry, compound);
  const deleteDose = useDeleteDose();
  const isTaken = status === 'taken';
  const isInjection = isInjectionRoute(compound.route);

  const submit = form.handleSubmit((values) =>
    saveDose(values).catch((error) => form.setError('root', { message: getErrorMessage(error) })),
  );

  function selectOption(newOption: DoseOption) {
    setOption(newOption);
    // An amount means nothing for another compound, whose unit may differ.
    const amount = formatter.formatAmountInput(newOption.amountMicros);
    form.resetField('amount', { defaultValue: amount });
    form.setValue('vialChoice', AUTOMATIC_VIAL, { shouldDirty: true });
    if (!isInjectionRoute(newOption.compound.route)) form.setValue('site', null);
  }

  return (
    <Sheet
      title={compound.name}
      subtitle={describeEntry(entry, today, formatter)}
      leading={<CompoundBadge compound={compound} />}
      isDirty={formState.isDirty}
      footer={
        <>
          {formState.errors.root?.message && (
            <Notice tone="danger" message={formState.errors.root.message} />
          )}
          <Button
            label={log ? 'Save changes' : isTaken ? 'Log dose' : 'Skip dose'}
            isDisabled={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {entry.options.length > 1 && (
        <ChipGroup>
          {entry.options.map((candidate) => (
            <Chip
              key={candidate.compound.id}
              label={candidate.compound.name}
              isSelected={candidate === option}
              onPress={() => candidate !== option && selectOption(candidate)}
            />
          ))}
        </ChipGroup>
      )}
      {target.type !== 'manual' && (
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => form.setValue('status', value, { shouldDirty: true })}
        />
      )}
      {isTaken && (
        <FormTextField
          control={control}
          name="amount"
          label="Amount"
          suffix={log?.unit ?? compound.unit}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
      )}
      <DoseTimeFields form={form} />
      {isTaken && (isInjection || defaultValues.site !== null) && (
        <SiteField
          route={compound.route}
          value={site}
          onChange={(value) => form.setValue('site', value, { shouldDirty: true })}
        />
      )}
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {isTaken && vials.length > 0 && <VialField control={control} doseOption={option} log={log} />}
      {log && (
        <>
          <ListSection>
            <SwitchRow
              title="Extra dose"
              description="Does not count as a scheduled dose"
              isOn={isExtra}
              onChange={(value) => form.setValue('isExtra', value, { shouldDirty: true })}
            />
          </ListSection>
          <Button
            label="Delete log"
            variant="dangerText"
            onPress={async () => (await deleteDose(log.id)) && close()}
          />
        </>
      )}
    </Sheet>
  );
}
