import { useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import type { SiteRotation } from '@/domain/site/site';
import { describeRest } from '@/lib/describeSite';
import { joinDetails } from '@/lib/formatText';
import { useAdapters } from '@/store/hooks';
import { useGetSitesQuery } from '@/store/site.api';

import type { BodyView } from './BodyFigure';
import { BodyMap } from './BodyMap';
import { getSitePosition } from './sitePositions';

interface SiteFieldProps {
  value: string | null;
  onChange: (name: string | null) => void;
}

function SitePicker({ rotation, value, onChange }: SiteFieldProps & { rotation: SiteRotation }) {
  const navigation = useNavigation();
  const now = useAdapters().clock.getNow();
  const { sites, suggestedSite, lastUsedSite } = rotation;
  const [view, setView] = useState<BodyView>(
    getSitePosition(value ?? suggestedSite?.name)?.view ?? 'front',
  );
  const selectedSite = sites.find(({ name }) => name === value);
  const toggleSite = (name: string) => onChange(name === value ? null : name);

  // A log can name a site that has since left the rotation or been deleted.
  const [initialName] = useState(value);
  const chipNames = new Set([
    ...sites.filter((site) => site.isCustom && site.isInRotation).map(({ name }) => name),
    ...(initialName !== null && !getSitePosition(initialName) ? [initialName] : []),
  ]);
  const details =
    value === null
      ? [
          suggestedSite && `Next in rotation: ${suggestedSite.name}`,
          lastUsedSite && `Last used: ${lastUsedSite.name}`,
        ]
      : [
          joinDetails(
            selectedSite && describeRest(selectedSite, now),
            value === suggestedSite?.name && 'Next in rotation',
          ),
        ];

  return (
    <View className="gap-2">
      <View className="min-h-[62px] flex-row items-center gap-3 pl-1">
        <View className="flex-1" accessible aria-live="polite">
          <Text variant="strong">{value ?? 'Tap a site'}</Text>
          <Text variant="secondary">{details.filter(Boolean).join('\n')}</Text>
        </View>
        <IconButton
          icon={Settings2}
          label="Edit site rotation"
          onPress={() => navigation.navigate('SiteRotation')}
        />
      </View>
      <BodyMap
        rotation={rotation}
        view={view}
        onChangeView={setView}
        role="radio"
        selectedName={value}
        onPressSite={({ name }) => toggleSite(name)}
      />
      {chipNames.size > 0 && (
        <ChipGroup>
          {[...chipNames].map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === value}
              onPress={() => toggleSite(name)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

/** The longest-rested site is marked, but none is chosen until the user taps one. */
export function SiteField({ route, ...props }: SiteFieldProps & { route: string | null }) {
  const query = useGetSitesQuery(route);
  return (
    <QueryContent query={query}>
      {(rotation) => <SitePicker rotation={rotation} {...props} />}
    </QueryContent>
  );
}
