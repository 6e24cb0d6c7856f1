import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { PROVIDERS } from '@/domain/advisor/providers';
import { useGetProviderStatusQuery } from '@/store/provider.api';

export function AdvisorSettingsSection() {
  const navigation = useNavigation();
  const { config, consent } = useGetProviderStatusQuery().data ?? {};
  return (
    <ListSection title="Advisor">
      <ListRow
        icon={Plug}
        title="AI provider"
        value={config ? PROVIDERS[config.providerId].label : 'Not set'}
        onPress={() => navigation.navigate('ProviderSettings')}
      />
      <ListRow
        icon={ShieldCheck}
        title="AI data sharing"
        value={consent ? 'On' : 'Off'}
        onPress={() => navigation.navigate('DataSharing')}
      />
    </ListSection>
  );
}
