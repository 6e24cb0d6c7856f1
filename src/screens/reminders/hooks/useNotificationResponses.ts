import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useToasts } from '@/components/overlays/ToastProvider';
import type { NotificationResponse } from '@/domain/reminders/notificationRequest';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import { useQuickLog } from '@/screens/doses/useQuickLog';
import type { ResponseOutcome } from '@/services/notificationResponse.service';
import { useAppDispatch, useFormatter } from '@/store/hooks';
import { useResolveNotificationResponseMutation } from '@/store/reminders.api';
import {
  deferNotificationResponses,
  subscribeToNotificationResponses,
} from '@/store/reminders.thunks';
import { useIsAppLocked } from '@/store/useIsAppLocked';

function useApplyOutcome() {
  const formatter = useFormatter();
  const { showToast } = useToasts();
  const openDoseSheet = useDoseSheet();
  const quickLog = useQuickLog();

  return async (outcome: ResponseOutcome) => {
    switch (outcome.type) {
      case 'opened':
        return;
      case 'snoozed':
        return showToast({
          message: `Snoozed until ${formatter.formatTimeOfInstant(new Date(outcome.snoozedUntil))}`,
        });
      case 'nothingToSnooze':
        return showToast({ message: 'Nothing from that reminder is still due' });
      case 'alreadyLogged':
        return showToast({ message: 'That dose is already logged' });
      case 'log': {
        const { compoundId, date, slot } = outcome.dose;
        return quickLog({ compoundId, expectedDose: { date, slot }, status: outcome.status });
      }
      case 'review': {
        const { compoundId, date, slot } = outcome.dose;
        return openDoseSheet({ type: 'expected', compoundId, date, slot, status: outcome.status });
      }
      case 'unscheduled':
        showToast({ message: 'That dose is no longer on your schedule', tone: 'warning' });
        if (outcome.status === 'taken') {
          openDoseSheet({ type: 'manual', compoundId: outcome.compoundId });
        }
    }
  };
}

/** Acts on taps of notifications and their buttons. The app lock withholds them until unlock. */
export function useNotificationResponses(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isAppLocked = useIsAppLocked();
  const { showError } = useToasts();
  const applyOutcome = useApplyOutcome();
  const [resolveResponse] = useResolveNotificationResponseMutation();

  const showToday = useEffectEvent(() =>
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
  );
  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    if (response.request.kind === 'stock') {
      navigation.navigate('Inventory', undefined, { pop: true });
    } else {
      showToday();
    }
    resolveResponse(response).unwrap().then(applyOutcome).catch(showError);
  });

  useEffect(() => {
    if (isAppLocked) return dispatch(deferNotificationResponses());
    return dispatch(
      subscribeToNotificationResponses(
        (response) => handleResponse(response),
        () => showToday(),
      ),
    );
  }, [dispatch, isAppLocked]);
}
