import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { isPastDue } from '@/domain/today/summarizeDay';
import type { ProgressSummary } from '@/domain/today/todayOverview';
import { describeWait } from '@/lib/describeToday';
import { joinDetails } from '@/lib/formatText';
import { useFormatter } from '@/store/hooks';

import { ProgressRing } from './ProgressRing';

interface ProgressCardProps {
  summary: ProgressSummary;
  now: Date;
}

function NextDose({ summary, now }: ProgressCardProps) {
  const { loggedCount, totalCount, nextDose, simultaneousCount } = summary;
  const formatter = useFormatter();
  if (!nextDose || loggedCount === totalCount) {
    return (
      <>
        <Text variant="headline">All logged</Text>
        {nextDose ? (
          <>
            <Text variant="secondary" numberOfLines={2}>
              Next: {nextDose.compound.name}
            </Text>
            <Text variant="secondary">{describeWait(nextDose, now, formatter)}</Text>
          </>
        ) : (
          <Text variant="secondary">No further doses are scheduled.</Text>
        )}
      </>
    );
  }
  const { compound, doseMicros, state } = nextDose;
  return (
    <>
      <Text variant="overline">{isPastDue(nextDose) ? 'Still to log' : 'Next dose'}</Text>
      <Text variant="headline" numberOfLines={2}>
        {compound.name}
      </Text>
      {simultaneousCount > 0 && <Text variant="label">and {simultaneousCount} more</Text>}
      <Text variant="secondary" tone={state === 'overdue' ? 'danger' : undefined}>
        {joinDetails(
          simultaneousCount === 0 && formatter.formatAmount(doseMicros, compound.unit),
          describeWait(nextDose, now, formatter),
        )}
      </Text>
    </>
  );
}

/** The summary of a day that has doses. */
export function ProgressCard({ summary, now }: ProgressCardProps) {
  const { loggedCount, totalCount } = summary;
  return (
    <Card className="flex-row items-center gap-4 py-5">
      <ProgressRing
        size={104}
        progress={loggedCount / totalCount}
        accessibilityLabel={`${loggedCount} of ${totalCount} logged`}
      >
        <Text variant={totalCount < 10 ? 'figure' : 'headline'} maxFontSizeMultiplier={1}>
          {loggedCount}/{totalCount}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1} className="-mt-1">
          logged
        </Text>
      </ProgressRing>
      <View accessible className="flex-1 gap-0.5">
        <NextDose summary={summary} now={now} />
      </View>
    </Card>
  );
}
