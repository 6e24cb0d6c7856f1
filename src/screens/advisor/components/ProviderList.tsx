import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListSection } from '@/components/list/ListSection';
import { Text } from '@/components/Text';
import { PROVIDER_IDS, PROVIDERS, type ProviderId } from '@/domain/advisor/providers';

const GROUPS = [
  { kind: 'hosted', title: 'With your own key' },
  { kind: 'local', title: 'On your own computer' },
  { kind: 'custom', title: 'Any OpenAI-compatible server' },
];

interface ProviderListProps {
  currentProviderId: ProviderId | undefined;
  onSelect: (providerId: ProviderId) => void;
}

export function ProviderList({ currentProviderId, onSelect }: ProviderListProps) {
  return (
    <>
      <Text variant="secondary" className="px-2">
        Requests go straight from this phone to the provider that you choose, on your account and
        under its terms. Vialnote recommends none of them.
      </Text>
      {GROUPS.map(({ kind, title }) => (
        <ListSection key={kind} title={title}>
          {PROVIDER_IDS.filter((id) => PROVIDERS[id].kind === kind).map((id) => (
            <ChoiceRow
              key={id}
              role="radio"
              title={PROVIDERS[id].label}
              isSelected={id === currentProviderId}
              onPress={() => onSelect(id)}
            />
          ))}
        </ListSection>
      ))}
    </>
  );
}
