import { useRef } from 'react';

import { useToasts } from '@/components/overlays/ToastProvider';
import type { LogDoseInput, LogDoseResult } from '@/services/dose.service';
import { useLogDoseMutation } from '@/store/dose.api';

import { useDoseFeedback } from './hooks/useDoseFeedback';

/** Logs a dose without the sheet, with a haptic and Undo. Resolves to null after showing an error. */
export function useQuickLog() {
  const { showError } = useToasts();
  const { reportLogged, reportAlreadyLogged } = useDoseFeedback();
  const [logDose] = useLogDoseMutation();
  const lastLogIdRef = useRef<string>(null);

  return async (input: LogDoseInput): Promise<LogDoseResult | null> => {
    const { data: result, error } = await logDose(input);
    if (!result) {
      showError(error);
      return null;
    }
    // The second tap of a double tap must not replace the first one's Undo.
    if (result.log.id === lastLogIdRef.current) return result;
    lastLogIdRef.current = result.log.id;
    if (result.outcome === 'logged') void reportLogged(result);
    else reportAlreadyLogged(result.log);
    return result;
  };
}
