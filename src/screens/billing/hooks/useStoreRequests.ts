import { useRef, useState } from 'react';

import type { StatusTone } from '@/components/Badge';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { PlanId } from '@/domain/entitlement/entitlement';
import { usePurchasePlanMutation, useRestorePurchasesMutation } from '@/store/billing.api';
import { getErrorMessage } from '@/store/errors';
import { useAdapters } from '@/store/hooks';

export interface StoreNotice {
  tone: StatusTone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

type NoticeOutcome = 'cancelled' | 'pending' | 'nothingToRestore' | 'abandoned';

function describeOutcome(outcome: NoticeOutcome, storeName: string): StoreNotice {
  const notices: Record<NoticeOutcome, StoreNotice> = {
    cancelled: {
      tone: 'muted',
      title: 'Purchase cancelled',
      message: 'You have not been charged.',
    },
    pending: {
      tone: 'accent',
      title: 'Waiting for approval',
      message: `Pro unlocks by itself once ${storeName} confirms the payment. You can leave this page.`,
    },
    nothingToRestore: {
      tone: 'muted',
      title: 'Nothing to restore',
      message: `The account you use with ${storeName} has no active Vialnote purchase. If you bought with another account, sign in with that one.`,
    },
    abandoned: {
      tone: 'muted',
      title: 'Stopped waiting',
      message: `If ${storeName} still confirms a purchase, Pro unlocks by itself.`,
    },
  };
  return notices[outcome];
}

/** Runs one purchase or restore at a time, and describes each outcome other than success. */
export function useStoreRequests() {
  const { storeName } = useAdapters().billing;
  const { showToast } = useToasts();
  const [purchasePlan] = usePurchasePlanMutation();
  const [restorePurchases] = useRestorePurchasesMutation();
  const [isWaiting, setIsWaiting] = useState(false);
  const [notice, setNotice] = useState<StoreNotice | null>(null);
  const [isPurchasePending, setIsPurchasePending] = useState(false);
  const latestRequestIdRef = useRef(0);

  async function runRequest(request: () => Promise<NoticeOutcome | null>) {
    const requestId = ++latestRequestIdRef.current;
    setNotice(null);
    setIsWaiting(true);
    const nextNotice = await request().then(
      (outcome) => outcome && describeOutcome(outcome, storeName),
      (error): StoreNotice => ({
        tone: 'danger',
        title: 'That did not go through',
        message: getErrorMessage(error),
        action: { label: 'Retry', onPress: () => runRequest(request) },
      }),
    );
    if (requestId !== latestRequestIdRef.current) return;
    setNotice(nextNotice);
    setIsWaiting(false);
  }

  return {
    isWaiting,
    isPurchasePending,
    notice,
    clearNotice: () => setNotice(null),

    purchase: (planId: PlanId) =>
      runRequest(async () => {
        const outcome = await purchasePlan(planId).unwrap();
        setIsPurchasePending(outcome === 'pending');
        return outcome === 'purchased' ? null : outcome;
      }),

    restore: () =>
      runRequest(async () => {
        const outcome = await restorePurchases().unwrap();
        if (outcome === 'restored') showToast({ message: 'Your purchase is restored' });
        return outcome === 'nothingToRestore' ? outcome : null;
      }),

    /** A store request cannot be aborted. It keeps running, and a late purchase is still granted. */
    stopWaiting() {
      latestRequestIdRef.current += 1;
      setNotice(describeOutcome('abandoned', storeName));
      setIsWaiting(false);
    },
  };
}
