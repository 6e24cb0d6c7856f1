import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Button } from '@/components/Button';
import { DoseMarkerSection } from '@/components/charts/DoseMarkerSection';
import { useEdgeOnlyBackSwipe } from '@/components/charts/useEdgeOnlyBackSwipe';
import { EmptyState } from '@/components/EmptyState';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { QueryContent } from '@/components/QueryContent';
import { SectionTitle } from '@/components/SectionTitle';
import { Page, PAGE_CONTENT_STYLE } from '@/layouts/Page.layout';
import { BIOMETRIC_LABELS } from '@/lib/formatBiometric';
import type { ScreenProps } from '@/navigation/routes';
import { useGetBiometricOverviewQuery, useListLatestBiometricsQuery } from '@/store/biometrics.api';

import { BiometricEditorSheet } from './BiometricEditor.sheet';
import { BIOMETRIC_ICONS } from './biometricIcons';
import { BiometricChartCard } from './components/BiometricChartCard';
import { BiometricRow } from './components/BiometricRow';

const PAGE_SIZE = 50;

export function BiometricDetailScreen({ route }: ScreenProps<'BiometricDetail'>) {
  const { type } = route.params;
  const openSheet = useOpenSheet();
  useEdgeOnlyBackSwipe();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useListLatestBiometricsQuery({ type, limit });
  const entries = query.data ?? [];
  const summary = useGetBiometricOverviewQuery().data?.find((candidate) => candidate.type === type);
  const addEntry = () => openSheet(<BiometricEditorSheet initialType={type} />);

  return (
    <Page
      title={type === 'note' ? 'Notes' : BIOMETRIC_LABELS[type]}
      action={{ icon: Plus, label: 'Add entry', onPress: addEntry }}
      isScrollable={false}
    >
      <FlatList
        data={entries}
        keyExtractor={({ id }) => id}
        contentContainerStyle={PAGE_CONTENT_STYLE}
        onEndReached={() => entries.length >= limit && setLimit(limit + PAGE_SIZE)}
        ListHeaderComponent={
          summary && type !== 'note' ? (
            <View className="gap-3 pb-1.5">
              <BiometricChartCard type={type} dateRange={summary.dateRange} showsFigures />
              <DoseMarkerSection />
              <SectionTitle title="Entries" />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon={BIOMETRIC_ICONS[type]}
                title="Nothing recorded yet"
                message="Your entries will appear here."
              >
                <Button label="Add an entry" onPress={addEntry} />
              </EmptyState>
            )}
          </QueryContent>
        }
        renderItem={({ item, index }) => (
          <View
            className={twMerge(
              'bg-surface',
              index === 0 && 'rounded-t-3xl',
              index === entries.length - 1 && 'rounded-b-3xl',
            )}
          >
            {index > 0 && <View className="mx-4 h-px bg-separator" />}
            <BiometricRow biometric={item} showsDate />
          </View>
        )}
      />
    </Page>
  );
}
