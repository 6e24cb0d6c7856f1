import { skipToken } from '@reduxjs/toolkit/query';

import { QueryContent } from '@/components/QueryContent';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useGetCompoundDetailQuery, useListCompoundsQuery } from '@/store/compound.api';

import { CompoundForm } from './components/CompoundForm';

export function CompoundEditorScreen({ route }: ScreenProps<'CompoundEditor'>) {
  const compoundId = route.params?.compoundId;
  const listQuery = useListCompoundsQuery();
  const detailQuery = useGetCompoundDetailQuery(compoundId ?? skipToken);
  const title = compoundId ? 'Edit compound' : 'New compound';

  if (listQuery.data && (detailQuery.data || !compoundId)) {
    return <CompoundForm title={title} compounds={listQuery.data} detail={detailQuery.data} />;
  }
  return (
    <Page title={title}>
      <QueryContent<unknown> query={listQuery.data ? detailQuery : listQuery}>
        {() => null}
      </QueryContent>
    </Page>
  );
}
