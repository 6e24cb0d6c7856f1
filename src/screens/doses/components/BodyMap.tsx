import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Site, SiteRotation } from '@/domain/site/site';
import { describeRest, formatShortRest } from '@/lib/describeSite';
import { useAdapters } from '@/store/hooks';

import { BodyFigure, FIGURE_HEIGHT, FIGURE_WIDTH, type BodyView } from './BodyFigure';
import { getSitePosition, SITE_TARGET_SIZE } from './sitePositions';

interface MarkerProps {
  site: Site;
  rotation: SiteRotation;
  isSelected: boolean;
  now: Date;
}

function SiteMarker({ site, rotation, isSelected, now }: MarkerProps) {
  if (isSelected) {
    return (
      <View className="size-11 items-center justify-center rounded-full bg-accent-tint">
        <View className="size-9 items-center justify-center rounded-full bg-accent">
          <Icon icon={Check} color="accent-foreground" strokeWidth={3} />
        </View>
      </View>
    );
  }
  if (!site.isInRotation && site.lastUsedAt === null) {
    return (
      <View className="size-6 items-center justify-center rounded-full border border-dashed border-muted">
        <Icon icon={Plus} color="muted" size={12} />
      </View>
    );
  }
  const isSuggested = site.name === rotation.suggestedSite?.name;
  const isLastUsed = !isSuggested && site.name === rotation.lastUsedSite?.name;
  return (
    <View
      className={twMerge(
        'size-[38px] items-center justify-center rounded-full border',
        site.isInRotation ? 'border-separator bg-surface' : 'border-dashed border-muted',
        isSuggested && 'border-2 border-accent bg-accent-tint',
        isLastUsed && 'border-2 border-warning',
      )}
    >
      <Text
        variant="caption"
        tone={isSuggested ? 'accent' : 'foreground'}
        maxFontSizeMultiplier={1.1}
        className="font-semibold text-[11px]"
      >
        {formatShortRest(site, now)}
      </Text>
    </View>
  );
}

interface BodyMapProps {
  rotation: SiteRotation;
  view: BodyView;
  onChangeView: (view: BodyView) => void;
  /** `radio` chooses one site; `checkbox` toggles sites in the rotation. */
  role: 'radio' | 'checkbox';
  selectedName?: string | null;
  onPressSite: (site: Site) => void;
}

/** Each site's marker shows the time since its last use. */
export function BodyMap(props: BodyMapProps) {
  const { rotation, view, onChangeView, role, selectedName, onPressSite } = props;
  const { clock, haptics } = useAdapters();
  const now = clock.getNow();
  const otherView = view === 'front' ? 'back' : 'front';

  function renderTarget(site: Site) {
    const position = getSitePosition(site.name);
    if (position?.view !== view) return null;
    const isSelected = site.name === selectedName;
    return (
      <Touchable
        key={site.name}
        role={role}
        aria-label={`${site.name}. ${describeRest(site, now)}`}
        aria-checked={role === 'radio' ? isSelected : site.isInRotation}
        onPress={() => {
          haptics.playSelection();
          onPressSite(site);
        }}
        className="absolute items-center justify-center"
        style={{
          width: SITE_TARGET_SIZE,
          height: SITE_TARGET_SIZE,
          left: (FIGURE_WIDTH - SITE_TARGET_SIZE) / 2 + position.x,
          top: position.y - SITE_TARGET_SIZE / 2,
        }}
      >
        <SiteMarker site={site} rotation={rotation} isSelected={isSelected} now={now} />
      </Touchable>
    );
  }

  return (
    <View className="items-center">
      <View style={{ width: FIGURE_WIDTH, height: FIGURE_HEIGHT }}>
        <BodyFigure view={view} />
        {rotation.sites.map(renderTarget)}
        <Text variant="overline" maxFontSizeMultiplier={1.3} className="absolute top-1 left-0">
          Your left
        </Text>
        <Text variant="overline" maxFontSizeMultiplier={1.3} className="absolute top-1 right-0">
          Your right
        </Text>
      </View>
      <Text variant="overline" maxFontSizeMultiplier={1.3} className="absolute bottom-3.5 left-2">
        {view === 'front' ? 'Front' : 'Back'}
      </Text>
      <Touchable
        aria-label={`Show the ${otherView}`}
        onPress={() => onChangeView(otherView)}
        className="absolute right-0 bottom-0 h-11 flex-row items-center gap-1 rounded-full bg-accent-tint px-2.5"
      >
        <Icon icon={RefreshCw} color="accent" size={14} />
        <Text variant="label" tone="accent" maxFontSizeMultiplier={1.2}>
          {otherView === 'front' ? 'Front' : 'Back'}
        </Text>
      </Touchable>
    </View>
  );
}
