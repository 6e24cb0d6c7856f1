import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { SwitchRow } from '@/components/list/SwitchRow';
import { usePickers } from '@/components/overlays/usePickers';
import { getSlotTime } from '@/domain/schedule/doseTime';
import { getSlotsOfWeekday, listUsedSlots } from '@/domain/schedule/scheduleForm';
import { SLOTS, type Slot } from '@/domain/schedule/slot';
import { listWeekdays } from '@/domain/time/calendarMonth';
import type { Weekday } from '@/domain/time/localDate';
import { toggleItem } from '@/domain/toggleItem';
import { SLOT_LABELS } from '@/lib/formatText';
import { useFormatter, useLocaleSettings, usePreferences } from '@/store/hooks';

import { useScheduleFields } from '../hooks/useScheduleForm';
import { SlotTile } from './SlotTile';
import { WeekdaySlotsRow } from './WeekdaySlotsRow';

/** The times of day: the same on every dose day, or by weekday. */
export function SlotSection() {
  const { values, errors, changeValues } = useScheduleFields();
  const { slotTimes: defaultSlotTimes } = usePreferences();
  const { firstWeekday } = useLocaleSettings();
  const { formatTime } = useFormatter();
  const { pickTime } = usePickers();
  const isByWeekday = values.type === 'weekdays' && values.slotsByWeekday !== null;
  const canDifferByWeekday = values.type === 'weekdays' && values.weekdays.length > 1;
  const usedSlots = listUsedSlots(values);
  const getTime = (slot: Slot) => getSlotTime(values, slot, defaultSlotTimes);

  async function changeTime(slot: Slot) {
    const time = await pickTime({ title: `${SLOT_LABELS[slot]} time`, value: getTime(slot) });
    if (time) changeValues({ slotTimes: { ...values.slotTimes, [slot]: time } });
  }

  function toggleWeekdaySlot(weekday: Weekday, slot: Slot) {
    const slots = toggleItem(SLOTS, getSlotsOfWeekday(values, weekday), slot);
    changeValues({ slotsByWeekday: { ...values.slotsByWeekday, [weekday]: slots } });
  }

  const weekdayRows = listWeekdays(firstWeekday)
    .filter((weekday) => values.weekdays.includes(weekday))
    .map((weekday) => (
      <WeekdaySlotsRow
        key={weekday}
        weekday={weekday}
        slots={getSlotsOfWeekday(values, weekday)}
        onToggle={(slot) => toggleWeekdaySlot(weekday, slot)}
      />
    ));
  const timeRows = usedSlots.map((slot) => (
    <ListRow
      key={slot}
      title={`${SLOT_LABELS[slot]} time`}
      value={formatTime(getTime(slot))}
      onPress={() => changeTime(slot)}
    />
  ));

  return (
    <>
      {!isByWeekday && (
        <View className="flex-row gap-2">
          {SLOTS.map((slot) => (
            <SlotTile
              key={slot}
              slot={slot}
              timeText={values.slots.includes(slot) ? formatTime(getTime(slot)) : null}
              onToggle={() => changeValues({ slots: toggleItem(SLOTS, values.slots, slot) })}
              onPressTime={() => changeTime(slot)}
            />
          ))}
        </View>
      )}
      {(isByWeekday || canDifferByWeekday) && (
        <ListSection>
          <SwitchRow
            title="Different times by day"
            isOn={isByWeekday}
            onChange={(isOn) => changeValues({ slotsByWeekday: isOn ? {} : null })}
          />
          {isByWeekday && [...weekdayRows, ...timeRows]}
        </ListSection>
      )}
      <FieldError message={(errors.slots ?? errors.slotsByWeekday)?.message} />
      {usedSlots.some((slot) => values.slotTimes[slot]) && (
        <Button
          label="Use the times from Settings"
          variant="text"
          size="small"
          onPress={() => changeValues({ slotTimes: {} })}
        />
      )}
    </>
  );
}
