import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

export function SetupPrompt() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Plug}
      title="Connect your own AI"
      message="Use your key from an AI provider, or a model on your own computer. Nothing is sent until you allow it."
    >
      <Button label="Set up a provider" onPress={() => navigation.navigate('ProviderSettings')} />
    </EmptyState>
  );
}
