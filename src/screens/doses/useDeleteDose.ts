import { useToasts } from '@/components/overlays/ToastProvider';
import type { DoseLog } from '@/domain/dose/doseLog';
import { describeStockNotice } from '@/lib/describeStock';
import { useDeleteDoseLogMutation, useRestoreDoseLogMutation } from '@/store/dose.api';
import { useFormatter } from '@/store/hooks';

/** Deletes a log and offers Undo. Resolves to false after showing an error. */
export function useDeleteDose() {
  const { showToast, showError } = useToasts();
  const formatter = useFormatter();
  const [deleteDoseLog] = useDeleteDoseLogMutation();
  const [restoreDoseLog] = useRestoreDoseLogMutation();

  async function restoreLog(log: DoseLog) {
    const { data, error } = await restoreDoseLog(log);
    if (!data) return showError(error);
    showToast({
      message: 'Log restored',
      description: data.stockNotice
        ? describeStockNotice(data.stockNotice, log.unit, formatter)
        : undefined,
    });
  }

  return async (logId: string): Promise<boolean> => {
    const { data: log, error } = await deleteDoseLog(logId);
    if (!log) {
      showError(error);
      return false;
    }
    showToast({
      message: 'Log deleted',
      action: { label: 'Undo', onPress: () => restoreLog(log) },
    });
    return true;
  };
}
