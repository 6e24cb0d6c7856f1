import Syringe from 'lucide-react-native/icons/syringe';

import { NO_CHART_COMPOUND_ID } from '@/domain/charts/listDoseChanges';
import { useGetDoseChangesQuery } from '@/store/charts.api';
import { useListCompoundsQuery } from '@/store/compound.api';
import { useTodayDate } from '@/store/hooks';

import { ListRow } from '../list/ListRow';
import { ListSection } from '../list/ListSection';
import { usePickers } from '../overlays/usePickers';
import { useSavePreferences } from '../useSavePreferences';

/** Chooses the compound whose dose changes every chart marks. Absent without compounds. */
export function DoseMarkerSection() {
  const today = useTodayDate();
  const { data: compounds = [] } = useListCompoundsQuery();
  const compound = useGetDoseChangesQuery({ startDate: today, endDate: today }).data?.compound;
  const savePreferences = useSavePreferences();
  const { pickOption } = usePickers();
  if (compounds.length === 0) return null;

  async function chooseCompound() {
    const chartCompoundId = await pickOption({
      title: 'Mark dose changes',
      value: compound?.id ?? NO_CHART_COMPOUND_ID,
      options: [
        ...compounds.map(({ id, name, color, isArchived }) => ({
          value: id,
          label: name,
          description: isArchived ? 'Archived' : undefined,
          icon: Syringe,
          iconColor: `compound-${color}` as const,
        })),
        { value: NO_CHART_COMPOUND_ID, label: 'None', icon: Syringe, iconColor: 'muted' },
      ],
    });
    if (chartCompoundId) await savePreferences({ chartCompoundId });
  }

  return (
    <ListSection>
      <ListRow
        icon={Syringe}
        iconColor={compound ? `compound-${compound.color}` : 'muted'}
        title="Dose changes"
        description={compound ? `Marked for ${compound.name}` : 'Not marked'}
        onPress={chooseCompound}
      />
    </ListSection>
  );
}
