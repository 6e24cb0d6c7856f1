import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { createResolver } from '@/components/form/createResolver';
import { FormTextField } from '@/components/form/FormTextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { conversationTitleSchema } from '@/domain/advisor/conversation';
import { useRenameConversationMutation } from '@/store/advisor.api';
import { getErrorMessage } from '@/store/errors';

const formSchema = z.object({ title: conversationTitleSchema });

export function RenameConversationSheet({ id, title }: { id: string; title: string }) {
  const { close } = useSheet();
  const [renameConversation] = useRenameConversationMutation();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: createResolver(formSchema),
    defaultValues: { title },
  });

  const save = handleSubmit(async (values) => {
    const { error } = await renameConversation({ conversationId: id, ...values });
    if (error) setError('title', { message: getErrorMessage(error) });
    else close();
  });

  return (
    <Sheet
      title="Rename conversation"
      isDirty={formState.isDirty}
      footer={<Button label="Save" onPress={save} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
