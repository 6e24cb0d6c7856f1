import Pencil from 'lucide-react-native/icons/pencil';

import { Card } from '@/components/Card';
import { QueryContent } from '@/components/QueryContent';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useGetCompoundDetailQuery } from '@/store/compound.api';

import { ArchiveButton } from './components/ArchiveButton';
import { CompoundLinks } from './components/CompoundLinks';
import { PlannedSteps } from './components/PlannedSteps';
import { ScheduleActions } from './components/ScheduleActions';
import { ScheduleCard } from './components/ScheduleCard';
import { VersionTimeline } from './components/VersionTimeline';

export function CompoundDetailScreen({ navigation, route }: ScreenProps<'CompoundDetail'>) {
  const { compoundId } = route.params;
  const query = useGetCompoundDetailQuery(compoundId);
  const compound = query.data?.compound;
  const isEditable = compound?.isArchived === false && !query.data?.isLocked;
  const editAction = {
    icon: Pencil,
    label: 'Edit compound',
    onPress: () => navigation.navigate('CompoundEditor', { compoundId }),
  };

  return (
    <Page
      title={compound?.name ?? 'Compound'}
      subtitle={compound?.route ?? undefined}
      action={isEditable ? editAction : undefined}
    >
      <QueryContent query={query}>
        {(detail) => (
          <>
            <ScheduleCard detail={detail} />
            <ScheduleActions detail={detail} />
            <PlannedSteps detail={detail} isEditable={isEditable} />
            {detail.compound.notes && (
              <Card className="gap-1">
                <Text variant="secondary">Notes</Text>
                <Text selectable>{detail.compound.notes}</Text>
              </Card>
            )}
            <CompoundLinks compoundId={compoundId} canLog={isEditable} />
            <VersionTimeline detail={detail} />
            {!detail.compound.isArchived && <ArchiveButton compound={detail.compound} />}
          </>
        )}
      </QueryContent>
    </Page>
  );
}
