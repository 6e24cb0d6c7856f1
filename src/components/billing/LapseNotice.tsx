import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';

import { formatCount, formatList } from '@/lib/formatText';
import { useListCompoundLocksQuery } from '@/store/entitlement.api';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { useOpenSheet, useSheet } from '../overlays/SheetHost';
import { ActiveCompoundList } from './ActiveCompoundList';

const MAX_LISTED_NAMES = 3;

function ActiveCompoundSheet() {
  const navigation = useNavigation();
  const { close } = useSheet();

  function openPaywall() {
    close();
    navigation.navigate('Paywall', { feature: 'multipleCompounds' });
  }

  return (
    <Sheet
      title="Active compound"
      footer={<Button label="Unlock all with Pro" onPress={openPaywall} />}
    >
      <ActiveCompoundList onChosen={close} />
    </Sheet>
  );
}

/** Stays on Today while any compound is locked, since a missing reminder is easy to overlook. */
export function LapseNotice() {
  const { data: compounds = [] } = useListCompoundLocksQuery();
  const openSheet = useOpenSheet();
  const lockedNames = compounds.filter(({ isLocked }) => isLocked).map(({ name }) => name);
  const activeCompound = compounds.find(({ isLocked }) => !isLocked);
  if (lockedNames.length === 0 || !activeCompound) return null;

  const lockedText =
    lockedNames.length > MAX_LISTED_NAMES
      ? formatCount(lockedNames.length, 'compound')
      : formatList(lockedNames);
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={`Reminders have stopped for ${lockedText}`}
      message={`You are on the free plan, which covers one compound. ${activeCompound.name} stays active.`}
      action={{ label: 'Choose or unlock', onPress: () => openSheet(<ActiveCompoundSheet />) }}
    />
  );
}
