import Brain from 'lucide-react-native/icons/brain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { QueryContent } from '@/components/QueryContent';
import type { DataCategory } from '@/domain/advisor/dataCategory';
import { MEMORY_KINDS, type MemoryItem } from '@/domain/advisor/memoryItem';
import { toLocalDate } from '@/domain/time/localDate';
import { Page } from '@/layouts/Page.layout';
import { formatCategories, MEMORY_KIND_LABELS } from '@/lib/advisorLabels';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { ScreenProps } from '@/navigation/routes';
import { useListMemoryItemsQuery } from '@/store/advisor.api';
import { useTodayDate } from '@/store/hooks';
import { useGetProviderStatusQuery } from '@/store/provider.api';

import { MemoryEditorSheet } from './MemoryEditor.sheet';

const KIND_ICONS = { goal: Target, constraint: TrafficCone, decision: CircleCheck };

function MemoryRow({ item, allowed }: { item: MemoryItem; allowed: DataCategory[] }) {
  const openSheet = useOpenSheet();
  const date = formatShortDate(toLocalDate(new Date(item.createdAt)), useTodayDate());
  const missingCategories = item.categories.filter((category) => !allowed.includes(category));
  const isWithheld = allowed.includes('memory') && missingCategories.length > 0;
  return (
    <ListRow
      title={item.text}
      description={joinDetails(
        item.messageId ? 'From a conversation' : 'Added by you',
        date,
        isWithheld && `Not sent unless you share ${formatCategories(missingCategories)}`,
      )}
      onPress={() => openSheet(<MemoryEditorSheet item={item} />)}
    />
  );
}

export function MemoryScreen({ navigation }: ScreenProps<'Memory'>) {
  const query = useListMemoryItemsQuery();
  const consent = useGetProviderStatusQuery().data?.consent;
  const openSheet = useOpenSheet();
  const { requireAccess } = useFeatureAccess();
  const addItem = () => requireAccess('advisor') && openSheet(<MemoryEditorSheet />);

  return (
    <Page title="Memory" action={{ icon: Plus, label: 'Add to memory', onPress: addItem }}>
      {consent && !consent.categories.includes('memory') && (
        <Notice
          message="The advisor cannot read these while Saved memory is not shared."
          action={{ label: 'AI data sharing', onPress: () => navigation.navigate('DataSharing') }}
        />
      )}
      <QueryContent query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon={Brain}
              title="Nothing remembered yet"
              message="Goals, constraints and decisions that you mention are kept here, across conversations and providers."
            >
              <Button label="Add something" onPress={addItem} />
            </EmptyState>
          ) : (
            MEMORY_KINDS.filter((kind) => items.some((item) => item.kind === kind)).map((kind) => (
              <ListSection
                key={kind}
                title={`${MEMORY_KIND_LABELS[kind]}s`}
                icon={KIND_ICONS[kind]}
              >
                {items
                  .filter((item) => item.kind === kind)
                  .map((item) => (
                    <MemoryRow key={item.id} item={item} allowed={consent?.categories ?? []} />
                  ))}
              </ListSection>
            ))
          )
        }
      </QueryContent>
    </Page>
  );
}
