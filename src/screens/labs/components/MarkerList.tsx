import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { TextField } from '@/components/form/TextField';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { groupBy } from '@/domain/groupBy';
import { getQualifiedName, includesMarkerName } from '@/domain/labs/markerNames';
import { formatShortDate } from '@/lib/formatDate';
import type { MarkerSummary } from '@/services/labMarkers.service';
import { useTodayDate } from '@/store/hooks';
import { useGetMarkerDetailQuery } from '@/store/labs.api';

import { MarkerChartCard } from './MarkerChartCard';
import { MarkerRow } from './MarkerRow';

const MIN_SEARCHABLE_COUNT = 12;

/** The first flagged result of the latest report, or else its first numeric one. */
function findFeaturedMarker(markers: MarkerSummary[]): MarkerSummary | undefined {
  const latestMarkers = markers.filter(
    ({ latestResult }) => latestResult.date === markers[0]?.latestResult.date,
  );
  return (
    latestMarkers.find(({ latestResult: { flag } }) => flag === 'low' || flag === 'high') ??
    latestMarkers.find(({ latestResult }) => latestResult.value !== null)
  );
}

function FeaturedMarker({ qualifiedName }: { qualifiedName: string }) {
  const navigation = useNavigation();
  const { data: marker } = useGetMarkerDetailQuery({ qualifiedName, resultLimit: 1 });
  if (!marker) return null;
  return (
    <MarkerChartCard
      key={marker.key}
      marker={marker}
      onOpen={() => navigation.navigate('LabMarker', { qualifiedName })}
    />
  );
}

/** Each marker's latest result, grouped by collection date. `markers` are newest first. */
export function MarkerList({ markers }: { markers: MarkerSummary[] }) {
  const today = useTodayDate();
  const [searchText, setSearchText] = useState('');
  const featuredMarker = searchText.trim() ? undefined : findFeaturedMarker(markers);
  const matchingMarkers = markers.filter(({ displayName, latestResult }) =>
    [displayName, latestResult.name].some((name) => includesMarkerName(name, searchText)),
  );

  return (
    <>
      {markers.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Search markers"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {featuredMarker && (
        <FeaturedMarker qualifiedName={getQualifiedName(featuredMarker.latestResult)} />
      )}
      {matchingMarkers.length === 0 && (
        <Notice message="No marker has that name. Try fewer letters." />
      )}
      {[...groupBy(matchingMarkers, ({ latestResult }) => latestResult.date)].map(
        ([date, group]) => (
          <ListSection key={date} title={`Last tested ${formatShortDate(date, today)}`}>
            {group.map(({ key, displayName, latestResult }) => (
              <MarkerRow key={key} title={displayName} result={latestResult} />
            ))}
          </ListSection>
        ),
      )}
    </>
  );
}
