import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/store/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useRaisedBackground } from './surfaceLevel';

interface QueryContentProps<Data> {
  query: { data?: Data; error?: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a query, and `children` once it has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const raisedBackground = useRaisedBackground();
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        color="danger"
        title="This could not be loaded"
        message={getErrorMessage(query.error)}
      >
        <Button label="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <View role="progressbar" aria-label="Loading" className="gap-3">
        <View className={`h-36 rounded-3xl ${raisedBackground}`} />
        <View className={`h-16 rounded-3xl ${raisedBackground}`} />
      </View>
    );
  }
  return children(query.data);
}
