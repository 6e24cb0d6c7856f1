import FileImage from 'lucide-react-native/icons/file-image';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { Text } from '@/components/Text';
import type { Destination } from '@/domain/advisor/providerConfig';
import { PROVIDERS } from '@/domain/advisor/providers';
import { formatCount } from '@/lib/formatText';

interface PageConsentSheetProps {
  destination: Destination;
  pageCount: number;
  onAllow: () => void;
}

export function PageConsentSheet({ destination, pageCount, onAllow }: PageConsentSheetProps) {
  const { close } = useSheet();
  const pagesText = formatCount(pageCount, 'page');

  function allowSending() {
    close();
    onAllow();
  }

  return (
    <Sheet
      title={`Send ${pagesText} to ${PROVIDERS[destination.providerId].label}?`}
      leading={<IconBadge icon={ShieldCheck} size={44} />}
      footer={
        <View className="flex-row gap-2">
          <Button label="Cancel" variant="secondary" className="flex-1" onPress={close} />
          <Button label="Allow" className="flex-1" onPress={allowSending} />
        </View>
      }
    >
      <View className="px-1">
        <Text variant="secondary">Sent straight from this phone to</Text>
        <Text variant="strong">{destination.hostname}</Text>
      </View>
      <ListSection footer="This is for these pages only. It does not share your labs with the advisor’s chat.">
        <ListRow
          icon={FileImage}
          title={`A picture of ${pageCount === 1 ? 'the' : 'each'} selected page`}
          description="With all that is printed on it, such as your name and date of birth"
        />
        <ListRow
          icon={Lock}
          iconColor="muted"
          title="Nothing else"
          description="No doses, saved results, messages or photo location"
        />
      </ListSection>
    </Sheet>
  );
}
