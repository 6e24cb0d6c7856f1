import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../Card';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';

interface ListSectionProps {
  title?: string;
  icon?: LucideIcon;
  /** An explanation below the card. */
  footer?: string;
  children: ReactNode;
}

/** A grouped list: one card with a separator between its direct children. */
export function ListSection({ title, icon, footer, children }: ListSectionProps) {
  return (
    <View className="gap-1.5">
      {title && <SectionTitle title={title} icon={icon} />}
      <Card className="gap-0 p-0">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View className="mx-4 h-px bg-separator" />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer && (
        <Text variant="secondary" className="px-2">
          {footer}
        </Text>
      )}
    </View>
  );
}
