import { LockedArea } from '@/components/billing/LockedArea';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { ListSection } from '@/components/list/ListSection';
import { SwitchRow } from '@/components/list/SwitchRow';
import { QueryContent } from '@/components/QueryContent';
import type { SyncStatus } from '@/domain/sync/syncStatus';
import { Page } from '@/layouts/Page.layout';
import { useGetSyncStatusQuery } from '@/store/sync.api';

import { SyncDetails } from './components/SyncDetails';
import { SyncIntro } from './components/SyncIntro';
import { useSyncActions } from './hooks/useSyncActions';

function SyncSettings({ status }: { status: SyncStatus | null }) {
  const { isAllowed } = useFeatureAccess();
  const actions = useSyncActions();
  if (!status && !isAllowed('sync')) return <LockedArea feature="sync" />;
  return (
    <>
      <ListSection>
        <SwitchRow
          title="Sync this phone"
          description="Through a folder in your own cloud"
          isOn={status !== null}
          isDisabled={actions.isBusy}
          onChange={(isOn) => (isOn ? actions.chooseDirectory() : actions.turnOff())}
        />
      </ListSection>
      {status ? <SyncDetails status={status} actions={actions} /> : <SyncIntro />}
    </>
  );
}

export function SyncScreen() {
  const query = useGetSyncStatusQuery();
  return (
    <Page title="Cloud sync">
      <QueryContent query={query}>{(status) => <SyncSettings status={status} />}</QueryContent>
    </Page>
  );
}
