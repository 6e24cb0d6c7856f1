import { QueryContent } from '@/components/QueryContent';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useGetCompoundDetailQuery } from '@/store/compound.api';

import { ScheduleForm } from './components/ScheduleForm';

export function ScheduleEditorScreen({ route }: ScreenProps<'ScheduleEditor'>) {
  const { compoundId, ...target } = route.params;
  const query = useGetCompoundDetailQuery(compoundId);
  if (query.data) return <ScheduleForm detail={query.data} target={target} />;
  return (
    <Page title="Schedule">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Page>
  );
}
