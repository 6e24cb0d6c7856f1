import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { SectionTitle } from '@/components/SectionTitle';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import type { DevEnvironment } from '../DevEnvironment';

const CLOCK_STEPS_MS = {
  '−1 day': -DAY_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

export function ClockSection({ adapters: { clock } }: DevEnvironment) {
  const [now, setNow] = useState(() => clock.getNow());

  function moveClock(timeMs: number) {
    vialnoteDev.setNow(new Date(timeMs));
    setNow(clock.getNow());
  }

  return (
    <View className="gap-1.5">
      <SectionTitle title={`Clock: ${now.toLocaleString()}`} />
      <ChipGroup>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <Chip
            key={label}
            role="button"
            label={label}
            onPress={() => moveClock(clock.getNow().getTime() + stepMs)}
          />
        ))}
        <Chip role="button" label="Real time" onPress={() => moveClock(Date.now())} />
      </ChipGroup>
    </View>
  );
}
