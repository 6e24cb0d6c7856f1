import Lock from 'lucide-react-native/icons/lock';
import Syringe from 'lucide-react-native/icons/syringe';

import { toLocalDate } from '@/domain/time/localDate';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import {
  useChooseUnlockedCompoundMutation,
  useListCompoundLocksQuery,
} from '@/store/entitlement.api';
import { useTodayDate } from '@/store/hooks';

import { ChoiceRow } from '../list/ChoiceRow';
import { ListSection } from '../list/ListSection';
import { useToasts } from '../overlays/ToastProvider';

interface ActiveCompoundListProps {
  title?: string;
  onChosen?: () => void;
}

/** Chooses the one compound that the free tier keeps unlocked. Renders nothing without a lock. */
export function ActiveCompoundList({ title, onChosen }: ActiveCompoundListProps) {
  const { data: compounds = [] } = useListCompoundLocksQuery();
  const [chooseUnlockedCompound] = useChooseUnlockedCompoundMutation();
  const { showToast, showError } = useToasts();
  const today = useTodayDate();
  if (!compounds.some(({ isLocked }) => isLocked)) return null;

  async function chooseCompound(id: string, name: string) {
    const { error } = await chooseUnlockedCompound(id);
    if (error) return showError(error);
    showToast({ message: `${name} is your active compound` });
    onChosen?.();
  }

  return (
    <ListSection
      title={title}
      footer="The active compound keeps its schedule and reminders. The others keep their history, and their locked days never count as missed."
    >
      {compounds.map(({ id, name, color, isLocked, lastTakenAt }) => (
        <ChoiceRow
          key={id}
          role="radio"
          title={name}
          description={joinDetails(
            isLocked ? 'Locked' : 'Active',
            lastTakenAt &&
              `last dose ${formatShortDate(toLocalDate(new Date(lastTakenAt)), today)}`,
          )}
          icon={isLocked ? Lock : Syringe}
          iconColor={`compound-${color}`}
          isSelected={!isLocked}
          onPress={() => chooseCompound(id, name)}
        />
      ))}
    </ListSection>
  );
}
