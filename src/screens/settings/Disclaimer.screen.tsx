import { Text } from '@/components/Text';
import { toLocalDate } from '@/domain/time/localDate';
import { Page } from '@/layouts/Page.layout';
import { formatLongDate } from '@/lib/formatDate';
import { usePreferences, useTodayDate } from '@/store/hooks';

import { DisclaimerList } from './components/DisclaimerList';

export function DisclaimerScreen() {
  const { disclaimerAcknowledgedAt } = usePreferences();
  const today = useTodayDate();
  return (
    <Page title="Medical disclaimer">
      <DisclaimerList />
      {disclaimerAcknowledgedAt && (
        <Text variant="secondary" className="px-2">
          You acknowledged this on{' '}
          {formatLongDate(toLocalDate(new Date(disclaimerAcknowledgedAt)), today)}.
        </Text>
      )}
    </Page>
  );
}
