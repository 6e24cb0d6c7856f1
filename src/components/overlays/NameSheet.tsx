import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { nameSchema } from '@/domain/textFields';
import { getErrorMessage } from '@/store/errors';

import { Button } from '../Button';
import { createResolver } from '../form/createResolver';
import { FormTextField } from '../form/FormTextField';
import { Sheet } from './Sheet';
import { useSheet } from './SheetHost';

const formSchema = z.object({ name: nameSchema });

interface NameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  placeholder?: string;
  /** Resolves to a mutation's result. An `error` is shown beside the field and keeps the sheet open. */
  onSubmit: (name: string) => Promise<{ error?: unknown }>;
}

/** A sheet that asks for one name. */
export function NameSheet({
  title,
  submitLabel,
  initialName = '',
  placeholder,
  onSubmit,
}: NameSheetProps) {
  const { close } = useSheet();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: initialName },
    resolver: createResolver(formSchema),
  });

  const submit = handleSubmit(async ({ name }) => {
    const { error } = await onSubmit(name);
    if (error) setError('name', { message: getErrorMessage(error) });
    else close();
  });

  return (
    <Sheet
      title={title}
      isDirty={formState.isDirty}
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={placeholder}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
