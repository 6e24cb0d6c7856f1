import { Chip, ChipGroup } from '@/components/Chip';
import { KNOWN_MARKERS } from '@/domain/labs/knownMarkers';
import { getMarkerKey, includesMarkerName } from '@/domain/labs/markerNames';
import { useListLatestMarkersQuery } from '@/store/labs.api';

const MAX_SUGGESTION_COUNT = 6;

interface MarkerSuggestionsProps {
  searchText: string;
  onSelect: (suggestion: { name: string; unit: string }) => void;
}

/** Completes a name, from the user's own markers first. It never fills in a range. */
export function MarkerSuggestions({ searchText, onSelect }: MarkerSuggestionsProps) {
  const { data: markers = [] } = useListLatestMarkersQuery();
  const candidates = [
    ...markers.map(({ displayName, latestResult }) => ({
      name: displayName,
      unit: latestResult.unit,
    })),
    ...KNOWN_MARKERS.filter(({ name }) =>
      markers.every(({ key }) => key !== getMarkerKey(name)),
    ).map(({ name }) => ({ name, unit: '' })),
  ];
  const suggestions = candidates.filter(({ name }) => includesMarkerName(name, searchText));
  if (suggestions.length === 0 || suggestions.some(({ name }) => name === searchText)) return null;

  return (
    <ChipGroup isScrollable>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <Chip
          key={suggestion.name}
          role="button"
          label={suggestion.name}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipGroup>
  );
}
