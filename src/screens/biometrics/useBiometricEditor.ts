import { useForm } from 'react-hook-form';

import { createResolver } from '@/components/form/createResolver';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { Biometric, BiometricType } from '@/domain/biometrics/biometric';
import {
  createBiometricFormSchema,
  type BiometricFormValues,
  type BiometricInput,
} from '@/domain/biometrics/biometricRules';
import {
  findPlausibilityIssue,
  type PlausibilityIssue,
} from '@/domain/biometrics/findPlausibilityIssue';
import { toLocalDate } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';
import { toWallClockTime } from '@/domain/time/wallClock';
import type { Formatter } from '@/lib/createFormatter';
import { BIOMETRIC_LABELS, formatEnteredMeasurement } from '@/lib/formatBiometric';
import {
  useCreateBiometricMutation,
  useDeleteBiometricMutation,
  useRestoreBiometricMutation,
  useUpdateBiometricMutation,
} from '@/store/biometrics.api';
import { getErrorMessage } from '@/store/errors';
import { useAdapters, useFormatter, useLocaleSettings, usePreferences } from '@/store/hooks';

const PLAUSIBILITY_MESSAGES: Record<PlausibilityIssue, string> = {
  tooLow: 'That is much lower than most readings. Check the number and the unit.',
  tooHigh: 'That is much higher than most readings. Check the number and the unit.',
  diastolicNotBelowSystolic: 'The diastolic number is usually the lower one. They may be swapped.',
};

function toFormValues(
  biometric: Biometric,
  { formatNumberInput }: Formatter,
): Partial<BiometricFormValues> {
  return {
    type: biometric.type,
    text: biometric.text ?? '',
    date: biometric.localDate,
    time: toRecordedTime(biometric.recordedAt, biometric.utcOffsetMinutes),
    ...('value' in biometric && {
      value: formatNumberInput(biometric.value),
      unit: biometric.unit,
    }),
    ...(biometric.type === 'bp' && {
      systolic: formatNumberInput(biometric.systolic, 0),
      diastolic: formatNumberInput(biometric.diastolic, 0),
    }),
  };
}

/** The editor's form and actions. It edits `biometric`, or adds an entry of `initialType`. */
export function useBiometricEditor(biometric: Biometric | undefined, initialType: BiometricType) {
  const { clock } = useAdapters();
  const { weightUnit, glucoseUnit } = usePreferences();
  const { decimalSeparator } = useLocaleSettings();
  const formatter = useFormatter();
  const { close } = useSheet();
  const { confirm } = useDialogs();
  const { showToast, showError } = useToasts();
  const [createBiometric] = useCreateBiometricMutation();
  const [updateBiometric] = useUpdateBiometricMutation();
  const [deleteBiometric] = useDeleteBiometricMutation();
  const [restoreBiometric] = useRestoreBiometricMutation();

  const getDefaultUnit = (type: BiometricType) => (type === 'glucose' ? glucoseUnit : weightUnit);
  const form = useForm({
    resolver: createResolver(createBiometricFormSchema(decimalSeparator)),
    defaultValues: {
      type: initialType,
      value: '',
      unit: getDefaultUnit(initialType),
      systolic: '',
      diastolic: '',
      text: '',
      date: toLocalDate(clock.getNow()),
      time: toWallClockTime(clock.getNow()),
      ...(biometric && toFormValues(biometric, formatter)),
    },
  });

  function selectType(type: BiometricType) {
    form.setValue('type', type);
    form.setValue('unit', getDefaultUnit(type));
    form.clearErrors();
  }

  async function confirmPlausibility(input: BiometricInput): Promise<boolean> {
    const issue = input.type !== 'note' && findPlausibilityIssue(input);
    if (!issue) return true;
    return confirm({
      title: `Save ${formatEnteredMeasurement(input, formatter)}?`,
      message: PLAUSIBILITY_MESSAGES[issue],
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change it',
    });
  }

  async function saveEntry(input: BiometricInput) {
    if (!(await confirmPlausibility(input))) return;
    const { error } = await (biometric
      ? updateBiometric({ id: biometric.id, input })
      : createBiometric(input));
    if (error) return form.setError('root', { message: getErrorMessage(error) });
    close();
    showToast({ message: `${BIOMETRIC_LABELS[input.type]} saved` });
  }

  async function deleteEntry(id: string) {
    const { data: deletedEntry, error } = await deleteBiometric(id);
    if (!deletedEntry) return form.setError('root', { message: getErrorMessage(error) });
    close();
    showToast({
      message: 'Entry deleted',
      action: {
        label: 'Undo',
        onPress: () => restoreBiometric(deletedEntry).unwrap().catch(showError),
      },
    });
  }

  return { form, selectType, submitForm: form.handleSubmit(saveEntry), deleteEntry };
}
