import { StackActions, useNavigation } from '@react-navigation/native';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { createResolver } from '@/components/form/createResolver';
import { FormTextField } from '@/components/form/FormTextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { DOSE_UNITS, type Compound } from '@/domain/compound/compound';
import {
  createCompoundFormSchema,
  suggestCompoundColor,
  type CompoundFields,
} from '@/domain/compound/compoundRules';
import { COMMON_ROUTES } from '@/domain/compound/route';
import { Page } from '@/layouts/Page.layout';
import type { CompoundDetail } from '@/services/compoundOverview.service';
import { useCreateCompoundMutation, useUpdateCompoundMutation } from '@/store/compound.api';
import { toErrorDescription } from '@/store/errors';
import { useFormatter, useLocaleSettings } from '@/store/hooks';

import { useCompoundLimitPaywall } from '../hooks/useCompoundLimitPaywall';
import { useScheduledDoseQuestion } from '../hooks/useScheduledDoseQuestion';
import { ColorPicker } from './ColorPicker';
import { RouteField } from './RouteField';

const UNIT_OPTIONS = DOSE_UNITS.map((unit) => ({ value: unit, label: unit }));

interface CompoundFormProps {
  title: string;
  compounds: Compound[];
  /** Omitted for a new compound. */
  detail?: CompoundDetail;
}

export function CompoundForm({ title, compounds, detail }: CompoundFormProps) {
  const navigation = useNavigation();
  const { decimalSeparator } = useLocaleSettings();
  const { formatAmountInput } = useFormatter();
  const openPaywallIfNeeded = useCompoundLimitPaywall();
  const askAboutScheduledDose = useScheduledDoseQuestion();
  const [createCompound, { isLoading: isCreating }] = useCreateCompoundMutation();
  const [updateCompound, { isLoading: isUpdating }] = useUpdateCompoundMutation();
  const compound = detail?.compound;

  const { control, formState, handleSubmit, setError } = useForm({
    resolver: createResolver(createCompoundFormSchema(decimalSeparator)),
    defaultValues: {
      name: compound?.name ?? '',
      defaultDoseMicros: compound ? formatAmountInput(compound.defaultDoseMicros) : '',
      unit: compound?.unit ?? 'mg',
      route: compound ? (compound.route ?? '') : COMMON_ROUTES[0],
      color: compound?.color ?? suggestCompoundColor(compounds),
      notes: compound?.notes ?? '',
    },
  });
  const unit = useWatch({ control, name: 'unit' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function saveNewCompound(fields: CompoundFields) {
    const { id } = await createCompound(fields).unwrap();
    allowLeaving();
    navigation.dispatch(StackActions.replace('ScheduleEditor', { compoundId: id }));
  }

  async function saveChanges(saved: CompoundDetail, fields: CompoundFields) {
    const changesScheduledDose = await askAboutScheduledDose(saved, fields);
    if (changesScheduledDose === null) return;
    await updateCompound({ compoundId: saved.compound.id, fields, changesScheduledDose }).unwrap();
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(async (fields) => {
    try {
      await (detail ? saveChanges(detail, fields) : saveNewCompound(fields));
    } catch (error) {
      if (openPaywallIfNeeded(error)) return;
      const { details, userMessage } = toErrorDescription(error);
      setError(details.field === 'name' ? 'name' : 'root', { message: userMessage });
    }
  });

  const failureMessage = formState.errors.root?.message;
  return (
    <Page
      title={title}
      footer={
        <>
          {failureMessage && <Notice tone="danger" message={failureMessage} />}
          <Button
            label={detail ? 'Save compound' : 'Save and set schedule'}
            isLoading={isCreating || isUpdating}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!detail}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="defaultDoseMicros"
        label="Default dose"
        suffix={unit}
        keyboardType="decimal-pad"
        hint={
          detail?.isUnitFixed ? `The unit stays ${unit}, since logs or vials use it.` : undefined
        }
      />
      {!detail?.isUnitFixed && (
        <Controller
          control={control}
          name="unit"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              label="Unit"
              options={UNIT_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="route"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <RouteField value={value ?? ''} onChange={onChange} errorMessage={error?.message} />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field: { value, onChange } }) => (
          <ColorPicker value={value} onChange={onChange} />
        )}
      />
      <FormTextField control={control} name="notes" label="Notes (optional)" multiline />
    </Page>
  );
}
