import { ScrollView } from 'react-native';

import { Notice } from '@/components/Notice';

import type { StoreNotice } from '../hooks/useStoreRequests';

/** Bounded in height, so that large text cannot push the rest of a footer off the screen. */
export function StoreNoticeCard({ notice }: { notice: StoreNotice }) {
  return (
    <ScrollView alwaysBounceVertical={false} className="max-h-48 grow-0 rounded-3xl">
      <Notice {...notice} />
    </ScrollView>
  );
}
