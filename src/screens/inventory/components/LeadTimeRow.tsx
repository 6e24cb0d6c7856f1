import BellRing from 'lucide-react-native/icons/bell-ring';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useToasts } from '@/components/overlays/ToastProvider';
import { usePickers } from '@/components/overlays/usePickers';
import { formatCount } from '@/lib/formatText';
import { usePreferences } from '@/store/hooks';
import { useUpdatePreferencesMutation } from '@/store/preferences.api';

const describeLeadTime = (dayCount: number) => `${formatCount(dayCount, 'day')} ahead`;

const LEAD_TIME_OPTIONS = [7, 14, 21, 28, 42, 60, 90].map((dayCount) => ({
  value: dayCount,
  label: describeLeadTime(dayCount),
}));

export function LeadTimeRow() {
  const { lowStockLeadDays } = usePreferences();
  const { pickOption } = usePickers();
  const { showError } = useToasts();
  const [updatePreferences] = useUpdatePreferencesMutation();

  async function changeLeadTime() {
    const dayCount = await pickOption({
      title: 'Warn me',
      options: LEAD_TIME_OPTIONS,
      value: lowStockLeadDays,
    });
    if (dayCount === undefined) return;
    await updatePreferences({ lowStockLeadDays: dayCount }).unwrap().catch(showError);
  }

  return (
    <ListSection footer="Stock counts as low this long before it runs out. Leave time for a refill to arrive.">
      <ListRow
        icon={BellRing}
        title="Warn me"
        value={describeLeadTime(lowStockLeadDays)}
        onPress={changeLeadTime}
      />
    </ListSection>
  );
}
