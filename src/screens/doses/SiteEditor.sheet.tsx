import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { nameSchema } from '@/domain/textFields';
import { getErrorMessage } from '@/store/errors';
import { useSaveSiteMutation } from '@/store/site.api';

const siteFormSchema = z.object({ name: nameSchema });

export function SiteEditorSheet() {
  const { close } = useSheet();
  const [saveSite] = useSaveSiteMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: '' },
    resolver: standardSchemaResolver(siteFormSchema),
  });

  const submit = handleSubmit(async ({ name }) => {
    const { error } = await saveSite({ name, isInRotation: true });
    if (error) setError('name', { message: getErrorMessage(error) });
    else close();
  });

  return (
    <Sheet
      title="Add your own site"
      isDirty={formState.isDirty}
      footer={<Button label="Add site" onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Site name"
        placeholder="Such as Left outer thigh"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
