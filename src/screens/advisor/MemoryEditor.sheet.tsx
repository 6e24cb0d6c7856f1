import { Controller, useForm } from 'react-hook-form';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { createResolver } from '@/components/form/createResolver';
import { FormTextField } from '@/components/form/FormTextField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { SegmentedControl } from '@/components/SegmentedControl';
import {
  MEMORY_KINDS,
  memoryContentSchema,
  type MemoryContent,
  type MemoryItem,
} from '@/domain/advisor/memoryItem';
import { MEMORY_KIND_LABELS } from '@/lib/advisorLabels';
import { useSaveMemoryItemMutation } from '@/store/advisor.api';
import { getErrorMessage } from '@/store/errors';

import { useDeleteMemoryItem } from './hooks/useDeleteMemoryItem';

const KIND_OPTIONS = MEMORY_KINDS.map((value) => ({ value, label: MEMORY_KIND_LABELS[value] }));

/** Adds an item when `item` is absent. */
export function MemoryEditorSheet({ item }: { item?: MemoryItem }) {
  const { close } = useSheet();
  const { requireAccess } = useFeatureAccess();
  const deleteItem = useDeleteMemoryItem();
  const [saveItem, { error }] = useSaveMemoryItemMutation();
  const { control, handleSubmit, formState } = useForm<MemoryContent>({
    resolver: createResolver(memoryContentSchema),
    defaultValues: { kind: item?.kind ?? 'goal', text: item?.text ?? '' },
  });

  const save = handleSubmit(async (content) => {
    if (requireAccess('advisor') && !(await saveItem({ ...content, id: item?.id })).error) close();
  });

  return (
    <Sheet
      title={item ? 'Edit memory' : 'Add to memory'}
      isDirty={formState.isDirty}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button label="Save" isDisabled={formState.isSubmitting} onPress={save} />
          {item && (
            <Button
              label="Delete"
              variant="dangerText"
              onPress={() => deleteItem(item).then(close)}
            />
          )}
        </>
      }
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label="Kind"
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label="What to remember"
        placeholder="I travel most Thursdays"
        multiline
      />
    </Sheet>
  );
}
