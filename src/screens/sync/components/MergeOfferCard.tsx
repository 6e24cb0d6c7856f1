import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';
import type { MergeOffer } from '@/domain/sync/syncStatus';
import { MERGE_EXPLANATION } from '@/lib/describeSync';
import { useAnswerMergeOfferMutation } from '@/store/sync.api';

export function MergeOfferCard({ offer }: { offer: MergeOffer }) {
  const { showToast, showError } = useToasts();
  const [answerMergeOffer, { isLoading }] = useAnswerMergeOfferMutation();

  async function answer(isMerged: boolean) {
    const { error } = await answerMergeOffer({ offer, isMerged });
    if (error) showError(error);
    else
      showToast({
        message: isMerged ? `Merged. Check the schedule of ${offer.name}.` : 'Kept both',
      });
  }

  return (
    <Card className="gap-2 border border-accent">
      <Text variant="strong">Is this the same {offer.name}?</Text>
      <Text variant="secondary">
        Another device has it too, also in {offer.unit}. Its doses appear once you choose.{' '}
        {MERGE_EXPLANATION}
      </Text>
      <View className="mt-1 flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          label="Keep both"
          isDisabled={isLoading}
          onPress={() => answer(false)}
        />
        <Button
          className="flex-1"
          label="Merge"
          isDisabled={isLoading}
          onPress={() => answer(true)}
        />
      </View>
    </Card>
  );
}
