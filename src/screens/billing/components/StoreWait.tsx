import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useColor } from '@/components/useColor';
import { useAdapters } from '@/store/hooks';

export function StoreWait({ onCancel }: { onCancel: () => void }) {
  const { storeName } = useAdapters().billing;
  return (
    <Card className="flex-row items-center">
      <ActivityIndicator aria-hidden color={useColor('accent')} />
      <View className="flex-1" aria-live="polite">
        <Text variant="label">Waiting for {storeName}…</Text>
      </View>
      <Button label="Cancel" variant="secondary" size="small" onPress={onCancel} />
    </Card>
  );
}
