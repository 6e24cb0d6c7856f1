import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '@/store/errors';

import { ToastCard, type ToastOptions } from './ToastCard';

const PLAIN_DURATION_MS = 3_500;
const EXTENDED_DURATION_MS = 8_000;

interface Toasts {
  showToast(options: ToastOptions): void;
  /** Shows the user message of a rejected mutation. */
  showError(error: unknown): void;
}

const ToastsContext = createContext<Toasts | null>(null);

export function useToasts(): Toasts {
  const toasts = use(ToastsContext);
  if (!toasts) throw new Error('useToasts must be called inside ToastProvider');
  return toasts;
}

/** A new toast replaces the previous one, so that Undo always refers to the last action. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const toasts = useMemo<Toasts>(
    () => ({
      showToast: setToast,
      showError: (error) => setToast({ message: getErrorMessage(error), tone: 'danger' }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isExtended = toast.action || toast.description || toast.tone === 'danger';
    const durationMs = isExtended ? EXTENDED_DURATION_MS : PLAIN_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastsContext value={toasts}>
      {children}
      {toast && <ToastCard key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastsContext>
  );
}
