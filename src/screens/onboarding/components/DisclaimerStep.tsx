import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListSection } from '@/components/list/ListSection';
import { MessageLayout } from '@/layouts/Message.layout';

import { DisclaimerList } from '../../settings/components/DisclaimerList';

export function DisclaimerStep({ onContinue }: { onContinue: () => void }) {
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <MessageLayout
      picture={<IconBadge icon={Stethoscope} size={72} />}
      title="Not medical advice"
      message="Please read this before you start."
      footer={
        <>
          <ListSection>
            <ChoiceRow
              role="checkbox"
              title="I understand"
              isSelected={isAcknowledged}
              onPress={() => setIsAcknowledged(!isAcknowledged)}
            />
          </ListSection>
          <Button label="Continue" isDisabled={!isAcknowledged} onPress={onContinue} />
        </>
      }
    >
      <DisclaimerList />
    </MessageLayout>
  );
}
