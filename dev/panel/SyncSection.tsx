import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { syncNow } from '@/store/sync.api';

import type { DevEnvironment } from '../DevEnvironment';
import { FakeSyncDirectory } from '../fakes/FakeSyncDirectory';
import { SecondDevice } from '../sync/SecondDevice';

function listDirectoryActions(directory: FakeSyncDirectory) {
  return {
    'Folder goes missing': () => Object.assign(directory, { isAvailable: false }),
    'Folder is read-only': () => Object.assign(directory, { isWritable: false }),
    'Folder works again': () => Object.assign(directory, { isAvailable: true, isWritable: true }),
    'Folder is emptied': () => directory.files.clear(),
  };
}

export function SyncSection({ store, adapters: { syncDirectory } }: DevEnvironment) {
  const [outcome, setOutcome] = useState('');
  const secondDevice = new SecondDevice(store.context);
  const actions: Record<string, () => unknown> = {
    'iPad logs the first dose': () => secondDevice.logFirstDose(),
    'iPad adds the same compound': () => secondDevice.addDuplicateCompound(),
    'iPad’s file arrives truncated': () => secondDevice.sendTruncatedFile(),
    ...(syncDirectory instanceof FakeSyncDirectory && listDirectoryActions(syncDirectory)),
  };

  async function runAction(label: string, action: () => unknown) {
    try {
      await action();
      await store.dispatch(syncNow());
      setOutcome(`Done: ${label}`);
    } catch (error) {
      setOutcome((error as Error).message);
    }
  }

  return (
    <View className="gap-1.5">
      <SectionTitle title="Sync" />
      <ChipGroup>
        {Object.entries(actions).map(([label, action]) => (
          <Chip key={label} role="button" label={label} onPress={() => runAction(label, action)} />
        ))}
      </ChipGroup>
      {outcome !== '' && <Text variant="secondary">{outcome}</Text>}
    </View>
  );
}
