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
  /** For an overlay that opens. A toast about a problem stays, since it may explain the overlay. */
  dismissSuccessToast(): void;
}

const ToastsContext = createContext<Toasts | null>(null);

/** Raises toasts above a screen's footer. The height includes the safe-area inset. */
export const ReportFooterHeightContext = createContext<(height: number) => void>(() => {});

export function useToasts(): Toasts {
  const toasts = use(ToastsContext);
  if (!toasts) throw new Error('useToasts must be called inside ToastProvider');
  return toasts;
}

function isProblemToast({ tone = 'accent', action }: ToastOptions): boolean {
  return tone !== 'accent' && !action;
}

/** A new toast replaces the previous one, so that Undo always refers to the last action. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const toasts = useMemo<Toasts>(
    () => ({
      showToast: setToast,
      showError: (error) => setToast({ message: getErrorMessage(error), tone: 'danger' }),
      dismissSuccessToast: () =>
        setToast((current) => (current && isProblemToast(current) ? current : null)),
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
      <ReportFooterHeightContext value={setFooterHeight}>{children}</ReportFooterHeightContext>
      {toast && (
        <ToastCard
          key={toast.message}
          {...toast}
          footerHeight={footerHeight}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastsContext>
  );
}
