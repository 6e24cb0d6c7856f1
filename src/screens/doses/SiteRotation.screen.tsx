import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { NameSheet } from '@/components/overlays/NameSheet';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import type { Site, SiteRotation } from '@/domain/site/site';
import { Page } from '@/layouts/Page.layout';
import { describeRest } from '@/lib/describeSite';
import { formatCount, joinDetails } from '@/lib/formatText';
import { useAdapters } from '@/store/hooks';
import { useDeleteSiteMutation, useGetSitesQuery, useSaveSiteMutation } from '@/store/site.api';

import type { BodyView } from './components/BodyFigure';
import { BodyMap } from './components/BodyMap';
import { getSitePosition } from './components/sitePositions';

function RotationEditor({ rotation }: { rotation: SiteRotation }) {
  const now = useAdapters().clock.getNow();
  const openSheet = useOpenSheet();
  const { showToast, showError } = useToasts();
  const [saveSite] = useSaveSiteMutation();
  const [deleteSite] = useDeleteSiteMutation();
  const [view, setView] = useState<BodyView>('front');
  const { sites, suggestedSite, lastUsedSite } = rotation;
  const rotationCount = sites.filter(({ isInRotation }) => isInRotation).length;

  const saveSetting = (name: string, isInRotation: boolean) =>
    saveSite({ name, isInRotation }).unwrap().catch(showError);
  const toggleSite = ({ name, isInRotation }: Site) => saveSetting(name, !isInRotation);

  const addSite = () =>
    openSheet(
      <NameSheet
        title="Add your own site"
        submitLabel="Add site"
        placeholder="Such as Left outer thigh"
        onSubmit={(name) => saveSite({ name, isInRotation: true })}
      />,
    );

  async function removeSite({ name, isInRotation }: Site) {
    const { error } = await deleteSite(name);
    if (error) return showError(error);
    showToast({
      message: 'Site removed',
      description: 'Your logs keep its name.',
      action: { label: 'Undo', onPress: () => saveSetting(name, isInRotation) },
    });
  }

  const renderChoice = (site: Site) => (
    <ChoiceRow
      key={site.name}
      role="checkbox"
      title={site.name}
      description={joinDetails(
        describeRest(site, now),
        site.name === suggestedSite?.name && 'Next in rotation',
        site.name === lastUsedSite?.name && 'Last used',
      )}
      isSelected={site.isInRotation}
      onPress={() => toggleSite(site)}
    />
  );

  return (
    <>
      <Card className="px-2 pb-2">
        <View className="px-2">
          <Text variant="headline">{`${formatCount(rotationCount, 'site')} in rotation`}</Text>
          <Text variant="secondary">
            Tap a site to add or remove it. After each injection, the one that has rested longest is
            offered.
          </Text>
        </View>
        <BodyMap
          rotation={rotation}
          view={view}
          onChangeView={setView}
          role="checkbox"
          onPressSite={toggleSite}
        />
      </Card>
      <ListSection title={view === 'front' ? 'Front' : 'Back'}>
        {sites.filter(({ name }) => getSitePosition(name)?.view === view).map(renderChoice)}
      </ListSection>
      <ListSection title="Your own sites">
        {sites
          .filter(({ isCustom }) => isCustom)
          .map((site) => (
            <View key={site.name} className="flex-row items-center pr-2">
              <View className="flex-1">{renderChoice(site)}</View>
              <IconButton
                icon={Trash2}
                variant="plain"
                label={`Remove ${site.name}`}
                onPress={() => removeSite(site)}
              />
            </View>
          ))}
        <ListRow icon={Plus} title="Add a site" onPress={addSite} />
      </ListSection>
    </>
  );
}

export function SiteRotationScreen() {
  const query = useGetSitesQuery();
  return (
    <Page title="Site rotation">
      <QueryContent query={query}>
        {(rotation) => <RotationEditor rotation={rotation} />}
      </QueryContent>
    </Page>
  );
}
