import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { Text } from '@/components/Text';
import { DATA_CATEGORIES, type DataCategory } from '@/domain/advisor/dataCategory';
import type { Destination } from '@/domain/advisor/providerConfig';
import { describeProvider } from '@/lib/advisorLabels';
import { getErrorMessage } from '@/store/errors';
import { useGrantConsentMutation } from '@/store/provider.api';

import { CategoryList } from './components/CategoryList';

/** `setup` is Test and the model list, which send no user data. */
export type ConsentPurpose = { type: 'chat'; conversationId?: string } | { type: 'setup' };

interface ConsentSheetProps {
  destination: Destination;
  purpose: ConsentPurpose;
  initialCategories?: DataCategory[];
  onAllow?: () => void;
}

export function ConsentSheet({
  destination,
  purpose,
  initialCategories = ['messages'],
  onAllow,
}: ConsentSheetProps) {
  const navigation = useNavigation();
  const { close } = useSheet();
  const [categories, setCategories] = useState(initialCategories);
  const [grantConsent, { error, isLoading }] = useGrantConsentMutation();
  const isEverythingSelected = categories.length === DATA_CATEGORIES.length;
  const conversationId = purpose.type === 'chat' ? purpose.conversationId : undefined;

  async function allow() {
    if ((await grantConsent({ destination, categories })).error) return;
    onAllow?.();
    close();
  }

  return (
    <Sheet
      title={`Share with ${describeProvider(destination.providerId)}?`}
      leading={<IconBadge icon={ShieldCheck} size={44} />}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <View className="flex-row gap-3">
            <Button label="Cancel" variant="secondary" className="flex-1" onPress={close} />
            <Button
              label="Allow"
              className="flex-1"
              isDisabled={
                isLoading || (purpose.type === 'chat' && !categories.includes('messages'))
              }
              onPress={allow}
            />
          </View>
        </>
      }
    >
      <View accessible className="px-1">
        <Text variant="secondary">Sent straight from this phone to</Text>
        <Text variant="strong">{destination.hostname}</Text>
        <Text variant="secondary">
          {purpose.type === 'setup' && 'Setup sends none of the data below; chat does. '}
          You can withdraw this at any time in Settings.
        </Text>
      </View>
      <CategoryList categories={categories} onChange={setCategories} />
      <View className="-mt-2 flex-row flex-wrap justify-between">
        <Button
          label="See what is sent"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('AdvisorContext', { categories, conversationId })}
        />
        <Button
          label={isEverythingSelected ? 'Only messages' : 'Select all'}
          variant="text"
          size="small"
          onPress={() => setCategories(isEverythingSelected ? ['messages'] : [...DATA_CATEGORIES])}
        />
      </View>
    </Sheet>
  );
}
