import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Compound } from '@/domain/compound/compound';
import { isInjectionRoute } from '@/domain/compound/route';
import type { DoseLog } from '@/domain/dose/doseLog';
import { describeRest } from '@/lib/describeSite';
import { useUpdateDoseLogMutation } from '@/store/dose.api';
import { useAdapters } from '@/store/hooks';
import { useGetSitesQuery } from '@/store/site.api';

interface SiteSuggestionProps {
  log: DoseLog;
  compound: Pick<Compound, 'name' | 'route'>;
}

/** Offers the longest-rested site, as one tap, under a taken injection that has no site. */
export function SiteSuggestion({ log, compound }: SiteSuggestionProps) {
  const { clock, haptics } = useAdapters();
  const { showError } = useToasts();
  const needsSite = log.status === 'taken' && log.site === null && isInjectionRoute(compound.route);
  const site = useGetSitesQuery(compound.route, { skip: !needsSite }).data?.suggestedSite;
  const [updateDoseLog, { isLoading }] = useUpdateDoseLogMutation();
  if (!needsSite || !site) return null;

  async function recordSite(name: string) {
    haptics.playSelection();
    const { error } = await updateDoseLog({ id: log.id, site: name });
    if (error) showError(error);
  }

  return (
    <Touchable
      aria-label={`Record ${site.name} as the site of ${compound.name}`}
      disabled={isLoading}
      onPress={() => recordSite(site.name)}
      className="mx-3 mb-3 min-h-11 flex-row items-center gap-2.5 rounded-2xl bg-accent-tint px-3.5 py-2"
    >
      <Icon icon={MapPinPlus} color="accent" size={18} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" tone="accent" className="shrink">
          {`${site.name}?`}
        </Text>
        <Text variant="secondary">{describeRest(site, clock.getNow())}</Text>
      </View>
    </Touchable>
  );
}
