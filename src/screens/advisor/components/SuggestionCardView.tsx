import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';
import { createAmountField } from '@/domain/amount/numberFields';
import {
  CARD_ACTION_LABELS,
  describeCardChange,
  describeCardConsequences,
} from '@/lib/describeCardChange';
import { formatRelativeDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { CardDetail } from '@/services/advisor/card.service';
import { useApplyCardMutation, useSetCardDismissedMutation } from '@/store/advisor.api';
import { getErrorMessage } from '@/store/errors';
import { useAdapters, useFormatter, useLocaleSettings, usePreferences } from '@/store/hooks';

import { ChangeComparison } from './ChangeComparison';

const ACTION_ICONS = {
  changeDose: Syringe,
  changeSlots: CalendarClock,
  changeSchedule: CalendarClock,
  pause: Pause,
};

function CardHeader({ card: { compound, payload, state, isOutdated } }: { card: CardDetail }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <IconBadge icon={ACTION_ICONS[payload.action]} color={`compound-${compound.color}`} />
      <View className="min-w-32 flex-1">
        <Text variant="strong">{compound.name}</Text>
        <Text variant="secondary">{CARD_ACTION_LABELS[payload.action]}</Text>
      </View>
      {state === 'applied' && <Badge label="Applied" icon={Check} />}
      {state === 'dismissed' && <Badge label="Dismissed" tone="muted" />}
      {isOutdated && <Badge label="Out of date" tone="warning" />}
    </View>
  );
}

function describeDoseDates({ lastTakenDate, nextDoseDate, today }: CardDetail): string {
  return joinDetails(
    lastTakenDate && `Last dose: ${formatRelativeDate(lastTakenDate, today)}`,
    nextDoseDate && `Next: ${formatRelativeDate(nextDoseDate, today)}`,
  );
}

export function SuggestionCardView({ card }: { card: CardDetail }) {
  const { id: cardId, compound, payload, change, state, isOutdated, today } = card;
  const formatter = useFormatter();
  const { decimalSeparator } = useLocaleSettings();
  const defaultSlotTimes = usePreferences().slotTimes;
  const { haptics } = useAdapters();
  const { requireAccess } = useFeatureAccess();
  const { showToast, showError } = useToasts();
  const [applyCard, { isLoading }] = useApplyCardMutation();
  const [setCardDismissed] = useSetCardDismissedMutation();
  const [amountText, setAmountText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const isOpen = state === 'pending' && !isOutdated;
  const { unit } = payload.action === 'changeDose' ? payload : compound;
  const textOptions = { today, formatter, defaultSlotTimes, unit };
  const sides = change && describeCardChange(payload, change, textOptions);
  const consequences = isOpen && change && describeCardConsequences(change, textOptions);
  const needsAmount = isOpen && sides?.after === null;
  const cardName = `${CARD_ACTION_LABELS[payload.action]}, ${compound.name}`;

  async function apply() {
    if (!requireAccess('advisor')) return;
    const amount = needsAmount ? createAmountField(decimalSeparator).safeParse(amountText) : null;
    if (amount?.error) return setErrorMessage(amount.error.issues[0]?.message);
    const { error } = await applyCard({ cardId, doseMicros: amount?.data });
    setErrorMessage(error && getErrorMessage(error));
    if (!error) haptics.playSuccess();
  }

  async function dismiss() {
    const { error } = await setCardDismissed({ cardId, isDismissed: true });
    if (error) return showError(error);
    const undo = () => setCardDismissed({ cardId, isDismissed: false }).unwrap().catch(showError);
    showToast({ message: 'Suggestion dismissed', action: { label: 'Undo', onPress: undo } });
  }

  return (
    <Card className={`border-[1.5px] ${isOpen ? 'border-accent' : 'border-transparent'}`}>
      <CardHeader card={card} />
      {sides && (isOpen || state === 'applied') && (
        <ChangeComparison
          {...sides}
          beforeLabel={isOpen ? 'Now' : 'Before'}
          amountField={
            <TextField
              label="New dose"
              suffix={unit}
              keyboardType="decimal-pad"
              value={amountText}
              onChangeText={setAmountText}
            />
          }
        />
      )}
      {needsAmount && (
        <Text variant="secondary">
          Enter the amount yourself. The advisor never chooses a dose.
        </Text>
      )}
      {isOpen && payload.action === 'changeSchedule' && (
        <Text variant="secondary">{describeDoseDates(card)}</Text>
      )}
      {consequences ? <Notice tone="warning" message={consequences} /> : null}
      {isOutdated && (
        <Text variant="secondary">
          This no longer fits your schedule as it is now. Ask again for a new suggestion.
        </Text>
      )}
      {isOpen && <FieldError message={errorMessage} />}
      {state === 'pending' && (
        <View className="flex-row gap-3">
          <Button
            label="Dismiss"
            accessibilityLabel={`Dismiss: ${cardName}`}
            variant="secondary"
            className="flex-1"
            onPress={dismiss}
          />
          {isOpen && (
            <Button
              label="Apply"
              accessibilityLabel={`Apply: ${cardName}`}
              className="flex-1"
              isDisabled={isLoading}
              onPress={apply}
            />
          )}
        </View>
      )}
    </Card>
  );
}
