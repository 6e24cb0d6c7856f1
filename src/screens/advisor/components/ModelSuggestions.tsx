import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';

const MAX_SUGGESTION_COUNT = 8;

interface ModelSuggestionsProps {
  models: string[];
  typedName: string;
  onSelect: (model: string) => void;
}

/** Some providers list hundreds of models, so the typed name narrows a long list. */
export function ModelSuggestions({ models, typedName, onSelect }: ModelSuggestionsProps) {
  if (models.length === 0) {
    return (
      <Notice message="This provider did not list its models. Type a name from its website, then tap Test." />
    );
  }
  const searchText = typedName.trim().toLowerCase();
  const matches = models.filter((model) => model.toLowerCase().includes(searchText));
  const candidates = models.length > MAX_SUGGESTION_COUNT && matches.length > 0 ? matches : models;
  const hiddenCount = candidates.length - MAX_SUGGESTION_COUNT;
  return (
    <ListSection
      title="Available models"
      footer={hiddenCount > 0 ? `${hiddenCount} more. Type part of a name to find it.` : undefined}
    >
      {candidates.slice(0, MAX_SUGGESTION_COUNT).map((model) => (
        <ChoiceRow
          key={model}
          role="radio"
          title={model}
          isSelected={model === typedName.trim()}
          onPress={() => onSelect(model)}
        />
      ))}
    </ListSection>
  );
}
