import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useToasts } from '@/components/overlays/ToastProvider';
import { SectionTitle } from '@/components/SectionTitle';

import { connectDemoProvider } from '../advisor/connectDemoProvider';
import { DEMO_BASE_URL, demoProvider, type DemoOutcome } from '../advisor/createDemoHttp';
import { SCRIPTED_FAILURES } from '../advisor/scriptedResponses';
import type { DevEnvironment } from '../DevEnvironment';

const OUTCOMES = ['reply', ...Object.keys(SCRIPTED_FAILURES)] as DemoOutcome[];

export function ProviderSection({ store }: DevEnvironment) {
  const { showToast } = useToasts();
  const [selectedOutcome, setSelectedOutcome] = useState(demoProvider.getOutcome);

  async function connect() {
    await vialnoteDev.grantPaidTier();
    await connectDemoProvider(store);
    showToast({ message: 'Demo provider set up, without consent' });
  }

  function selectOutcome(outcome: DemoOutcome) {
    demoProvider.setOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  return (
    <View className="gap-3">
      <ListSection title="AI provider">
        <ListRow
          title="Use the demo provider"
          description={`Grants the paid plan and sets ${DEMO_BASE_URL}`}
          onPress={connect}
        />
      </ListSection>
      <View className="gap-1.5">
        <SectionTitle title="Demo provider outcome" />
        <ChipGroup>
          {OUTCOMES.map((outcome) => (
            <Chip
              key={outcome}
              label={outcome}
              isSelected={outcome === selectedOutcome}
              onPress={() => selectOutcome(outcome)}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}
