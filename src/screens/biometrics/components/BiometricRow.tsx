import { ListRow } from '@/components/list/ListRow';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import type { Biometric } from '@/domain/biometrics/biometric';
import { toRecordedTime } from '@/domain/time/toRecordedTime';
import { BIOMETRIC_LABELS, formatBiometric, formatEnteredMeasurement } from '@/lib/formatBiometric';
import { formatRelativeDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useFormatter, usePreferences, useTodayDate } from '@/store/hooks';

import { BiometricEditorSheet } from '../BiometricEditor.sheet';
import { BIOMETRIC_ICONS } from '../biometricIcons';

interface BiometricRowProps {
  biometric: Biometric;
  /** Shows the date in place of the type, for a list of one type. */
  showsDate?: boolean;
}

/** One entry. Pressing it opens the editor. */
export function BiometricRow({ biometric, showsDate = false }: BiometricRowProps) {
  const openSheet = useOpenSheet();
  const formatter = useFormatter();
  const today = useTodayDate();
  const title = formatBiometric(biometric, usePreferences(), formatter);
  const isMeasurement = biometric.type !== 'note';
  const enteredText = isMeasurement ? formatEnteredMeasurement(biometric, formatter) : title;

  return (
    <ListRow
      icon={showsDate ? undefined : BIOMETRIC_ICONS[biometric.type]}
      title={title}
      description={joinDetails(
        showsDate
          ? formatRelativeDate(biometric.localDate, today)
          : BIOMETRIC_LABELS[biometric.type],
        formatter.formatTime(toRecordedTime(biometric.recordedAt, biometric.utcOffsetMinutes)),
        enteredText !== title && `entered as ${enteredText}`,
        isMeasurement && biometric.text,
      )}
      onPress={() => openSheet(<BiometricEditorSheet biometric={biometric} />)}
    />
  );
}
