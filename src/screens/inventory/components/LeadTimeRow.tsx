import BellRing from 'lucide-react-native/icons/bell-ring';

import { ListSection } from '@/components/list/ListSection';
import { PreferenceRow } from '@/components/list/PreferenceRow';

const LEAD_TIME_OPTIONS = [7, 14, 21, 28, 42, 60, 90].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days ahead`,
}));

export function LeadTimeRow() {
  return (
    <ListSection footer="Stock counts as low this long before it runs out. Leave time for a refill to arrive.">
      <PreferenceRow
        name="lowStockLeadDays"
        icon={BellRing}
        title="Warn me"
        options={LEAD_TIME_OPTIONS}
      />
    </ListSection>
  );
}
