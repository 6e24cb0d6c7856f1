import { useState } from 'react';

import { LockedArea } from '@/components/billing/LockedArea';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { QueryContent } from '@/components/QueryContent';
import type { ProviderId } from '@/domain/advisor/providers';
import { Page } from '@/layouts/Page.layout';
import { useGetProviderStatusQuery } from '@/store/provider.api';

import { ProviderForm } from './components/ProviderForm';
import { ProviderList } from './components/ProviderList';

export function ProviderSettingsScreen() {
  const query = useGetProviderStatusQuery();
  const { isAllowed } = useFeatureAccess();
  const [selection, setSelection] = useState<ProviderId | 'current' | 'list'>('current');
  const providerId = selection === 'current' ? query.data?.config?.providerId : selection;

  if (providerId && providerId !== 'list') {
    return (
      <ProviderForm
        providerId={providerId}
        savedConfig={query.data?.savedConfigs[providerId]}
        onChangeProvider={() => setSelection('list')}
      />
    );
  }
  return (
    <Page title="AI provider">
      <QueryContent query={query}>
        {({ config, savedConfigs }) =>
          // After a lapse the list stays reachable, so that saved keys can be removed.
          isAllowed('advisor') || Object.keys(savedConfigs).length > 0 ? (
            <ProviderList currentProviderId={config?.providerId} onSelect={setSelection} />
          ) : (
            <LockedArea feature="advisor" />
          )
        }
      </QueryContent>
    </Page>
  );
}
