import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useState } from 'react';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Chip, ChipGroup } from '@/components/Chip';
import { getTypeChanges } from '@/domain/schedule/editorDefaults';
import {
  SCHEDULE_TYPES,
  type ScheduleDefinition,
  type ScheduleType,
} from '@/domain/schedule/scheduleVersion';
import { SCHEDULE_TYPE_LABELS } from '@/lib/describeSchedule';
import { useTodayDate } from '@/store/hooks';

import { useScheduleFields } from '../hooks/useScheduleForm';

/** `saved` is the schedule being edited, or null for a new one. */
export function TypePicker({ saved }: { saved: ScheduleDefinition | null }) {
  const today = useTodayDate();
  const { isAllowed, requireAccess } = useFeatureAccess();
  const { values, changeValues } = useScheduleFields();
  // The type that opened the paywall. It is selected after a purchase.
  const [pendingType, setPendingType] = useState<ScheduleType | null>(null);
  const createRequest = (type: ScheduleType) =>
    ({ action: 'saveSchedule', type, currentType: saved?.type ?? null }) as const;

  function applyType(type: ScheduleType) {
    if (type !== values.type) changeValues(getTypeChanges(values, type, { saved, today }));
  }

  function selectType(type: ScheduleType) {
    const hasAccess = requireAccess(createRequest(type));
    setPendingType(hasAccess ? null : type);
    if (hasAccess) applyType(type);
  }

  const unlockedType = pendingType && isAllowed(createRequest(pendingType)) ? pendingType : null;
  const handleUnlock = useEffectEvent(applyType);
  useEffect(() => {
    if (unlockedType) handleUnlock(unlockedType);
  }, [unlockedType]);

  return (
    <ChipGroup>
      {SCHEDULE_TYPES.map((type) => {
        const label = SCHEDULE_TYPE_LABELS[type];
        const isLocked = !isAllowed(createRequest(type));
        return (
          <Chip
            key={type}
            label={label}
            icon={isLocked ? Lock : undefined}
            accessibilityLabel={isLocked ? `${label}, needs Vialnote Pro` : undefined}
            isSelected={type === values.type}
            onPress={() => selectType(type)}
          />
        );
      })}
    </ChipGroup>
  );
}
