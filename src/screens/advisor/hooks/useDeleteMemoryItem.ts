import { useToasts } from '@/components/overlays/ToastProvider';
import type { MemoryItem } from '@/domain/advisor/memoryItem';
import { useDeleteMemoryItemMutation, useRestoreMemoryItemMutation } from '@/store/advisor.api';

/** Deletes an item and offers Undo. */
export function useDeleteMemoryItem() {
  const { showToast, showError } = useToasts();
  const [deleteItem] = useDeleteMemoryItemMutation();
  const [restoreItem] = useRestoreMemoryItemMutation();

  return async (item: MemoryItem) => {
    const { error } = await deleteItem(item.id);
    if (error) return showError(error);
    showToast({
      message: 'Removed from memory',
      action: { label: 'Undo', onPress: () => restoreItem(item).unwrap().catch(showError) },
    });
  };
}
