import { useMemo } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';

import { createResolver } from '@/components/form/createResolver';
import {
  createScheduleFormSchema,
  type ScheduleFormOutput,
  type ScheduleFormValues,
} from '@/domain/schedule/scheduleForm';
import { useLocaleSettings } from '@/store/hooks';

export function useScheduleForm(defaultValues: ScheduleFormValues) {
  const { decimalSeparator } = useLocaleSettings();
  const schema = useMemo(() => createScheduleFormSchema(decimalSeparator), [decimalSeparator]);
  const form = useForm<ScheduleFormValues, unknown, ScheduleFormOutput>({
    defaultValues,
    resolver: createResolver(schema),
    mode: 'onTouched',
  });
  // `useWatch` types every field as optional, although each has a default.
  const values = useWatch({ control: form.control }) as ScheduleFormValues;
  return { form, values, output: schema.safeParse(values).data };
}

/** For the sections of the schedule editor. */
export function useScheduleFields() {
  const { control, formState, setValue, trigger } = useFormContext<ScheduleFormValues>();
  return {
    values: useWatch({ control }) as ScheduleFormValues,
    savedValues: formState.defaultValues,
    errors: formState.errors,
    /** Validates the whole form, since one field decides which others are required. */
    changeValues(changes: Partial<ScheduleFormValues>) {
      for (const [name, value] of Object.entries(changes)) {
        setValue(name as keyof ScheduleFormValues, value, { shouldDirty: true });
      }
      void trigger();
    },
  };
}
