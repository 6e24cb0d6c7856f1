import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../IconBadge';
import { Text, type TextTone } from '../Text';
import type { ColorName } from '../useColor';

export const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export interface RowContentProps {
  title: string;
  titleTone?: TextTone;
  /** Muted text at the end of the title's line. It wraps below a title that leaves no room. */
  value?: string;
  description?: string;
  descriptionTone?: TextTone;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Replaces `icon`. */
  leading?: ReactNode;
}

/** The icon, title and description that every kind of row starts with. */
export function RowContent({
  title,
  titleTone,
  value,
  description,
  descriptionTone,
  icon,
  iconColor,
  leading,
}: RowContentProps) {
  return (
    <>
      {leading ?? (icon && <IconBadge icon={icon} color={iconColor} />)}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong" tone={titleTone} className="shrink">
            {title}
          </Text>
          {value ? (
            <Text variant="secondary" className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="secondary" tone={descriptionTone}>
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}
