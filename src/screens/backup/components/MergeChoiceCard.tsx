import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { MergeOffer } from '@/domain/sync/syncStatus';
import { MERGE_EXPLANATION } from '@/lib/describeSync';

const OPTIONS = [
  { value: true, label: 'Merge' },
  { value: false, label: 'Keep both' },
];

interface MergeChoiceCardProps {
  offer: MergeOffer;
  isMerged: boolean;
  onChange: (isMerged: boolean) => void;
}

export function MergeChoiceCard({ offer, isMerged, onChange }: MergeChoiceCardProps) {
  return (
    <Card className="gap-2">
      <Text variant="strong">You already have {offer.name}</Text>
      <Text variant="secondary" className="mb-1">
        {MERGE_EXPLANATION}
      </Text>
      <SegmentedControl label={offer.name} options={OPTIONS} value={isMerged} onChange={onChange} />
    </Card>
  );
}
