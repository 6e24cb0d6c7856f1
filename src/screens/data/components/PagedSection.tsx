import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useFormatter } from '@/store/hooks';

const PAGE_SIZE = 50;

interface PagedSectionProps<Item> {
  title: string;
  footer?: string;
  items: readonly Item[];
  initialCount?: number;
  /** The element needs a `key`. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A section that reveals a long list a page at a time. Renders nothing without items. */
export function PagedSection<Item>({
  title,
  footer,
  items,
  initialCount = 3,
  renderItem,
}: PagedSectionProps<Item>) {
  const { formatNumber } = useFormatter();
  // One more item takes no more room than the row that would reveal it.
  const [limit, setLimit] = useState(initialCount);
  const visibleCount = items.length <= limit + 1 ? items.length : limit;
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  if (items.length === 0) return null;

  return (
    <ListSection title={`${title} · ${formatNumber(items.length)}`} footer={footer}>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <ListRow
          title={`Show ${nextCount} more`}
          titleTone="accent"
          accessibilityLabel={`Show ${nextCount} more under ${title}`}
          trailing={<Icon icon={ChevronDown} color="accent" size={18} />}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
