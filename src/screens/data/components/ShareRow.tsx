import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/list/ListRow';
import { useColor } from '@/components/useColor';
import type { RecordKind } from '@/domain/import/importRecord';
import { RECORD_KIND_LABELS } from '@/lib/describeImport';

import { RECORD_KIND_ICONS } from '../recordKindIcons';

interface ShareRowProps {
  kind: RecordKind;
  description: string;
  accessibilityLabel: string;
  isSharing: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Opens the share sheet with the spreadsheet of one kind of record. */
export function ShareRow({ kind, isSharing, ...rowProps }: ShareRowProps) {
  const spinnerColor = useColor('muted');
  return (
    <ListRow
      icon={RECORD_KIND_ICONS[kind]}
      title={RECORD_KIND_LABELS[kind]}
      trailing={
        isSharing ? (
          <ActivityIndicator aria-hidden color={spinnerColor} />
        ) : (
          <Icon icon={Share} color="muted" size={18} />
        )
      }
      {...rowProps}
    />
  );
}
