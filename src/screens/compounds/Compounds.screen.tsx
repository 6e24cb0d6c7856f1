import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/list/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useListCompoundOverviewsQuery } from '@/store/compound.api';

import { CompoundRow } from './components/CompoundRow';

export function CompoundsScreen({ navigation }: ScreenProps<'Compounds'>) {
  const query = useListCompoundOverviewsQuery();
  const { requireAccess } = useFeatureAccess();
  const active = query.data?.filter(({ compound }) => !compound.isArchived) ?? [];
  const archived = query.data?.filter(({ compound }) => compound.isArchived) ?? [];

  function addCompound() {
    if (requireAccess({ action: 'activateCompound', activeCompoundCount: active.length })) {
      navigation.navigate('CompoundEditor');
    }
  }

  return (
    <Page
      title="Compounds"
      action={
        active.length > 0 ? { icon: Plus, label: 'Add compound', onPress: addCompound } : undefined
      }
    >
      <QueryContent query={query}>
        {() => (
          <>
            {active.length === 0 ? (
              <EmptyState
                icon={FlaskConical}
                title={archived.length > 0 ? 'No active compounds' : 'No compounds yet'}
                message="Add what you take, then set when you take it."
              >
                <Button label="Add compound" icon={Plus} onPress={addCompound} />
              </EmptyState>
            ) : (
              <ListSection>
                {active.map((overview) => (
                  <CompoundRow key={overview.compound.id} overview={overview} />
                ))}
              </ListSection>
            )}
            {archived.length > 0 && (
              <ListSection title="Archived" footer="Their logs stay in History.">
                {archived.map((overview) => (
                  <CompoundRow key={overview.compound.id} overview={overview} />
                ))}
              </ListSection>
            )}
          </>
        )}
      </QueryContent>
    </Page>
  );
}
