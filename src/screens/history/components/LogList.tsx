import List from 'lucide-react-native/icons/list';
import { useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import type { Compound } from '@/domain/compound/compound';
import { groupBy } from '@/domain/groupBy';
import { PAGE_CONTENT_STYLE } from '@/layouts/Page.layout';
import { getErrorMessage } from '@/store/errors';
import { useListLogPagesInfiniteQuery } from '@/store/history.api';

import { LogDay } from './LogDay';

interface LogListProps {
  compounds: Compound[];
  compoundId: string | undefined;
  /** Scrolls with the list. */
  header: ReactNode;
  onLogDose: () => void;
}

/** Every log, newest first, with one card for each day. */
export function LogList({ compounds, compoundId, header, onLogDose }: LogListProps) {
  const query = useListLogPagesInfiniteQuery({ compoundId });
  const pages = query.currentData?.pages;
  const days = useMemo(
    () => [...groupBy(pages?.flatMap(({ entries }) => entries) ?? [], ({ log }) => log.localDate)],
    [pages],
  );

  return (
    <FlatList
      data={days}
      keyExtractor={([date]) => date}
      contentContainerStyle={PAGE_CONTENT_STYLE}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      onEndReachedThreshold={1}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      renderItem={({ item: [date, entries] }) => (
        <LogDay date={date} entries={entries} compounds={compounds} />
      )}
      ListEmptyComponent={
        <QueryContent query={{ ...query, data: pages }}>
          {() => (
            <EmptyState
              icon={List}
              title="No doses logged yet"
              message="Log today's dose on Today, or add an earlier one here."
            >
              <Button label="Add a past dose" onPress={onLogDose} />
            </EmptyState>
          )}
        </QueryContent>
      }
      ListFooterComponent={
        days.length > 0 && query.error ? (
          <Notice
            tone="danger"
            message={getErrorMessage(query.error)}
            action={{ label: 'Try again', onPress: query.refetch }}
          />
        ) : null
      }
    />
  );
}
