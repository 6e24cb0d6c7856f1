import { useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListSection } from '@/components/list/ListSection';
import type { DeletedRecord } from '@/domain/backup/backup';
import { describeDeletedRecord } from '@/lib/describeDeletedRecord';
import { useFormatter, useTodayDate } from '@/store/hooks';

const PAGE_SIZE = 20;

interface DeletedRecordListProps {
  records: DeletedRecord[];
  selectedKeys: readonly string[];
  onChange: (selectedKeys: string[]) => void;
}

export function DeletedRecordList({ records, selectedKeys, onChange }: DeletedRecordListProps) {
  const formatter = useFormatter();
  const today = useTodayDate();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const areAllSelected = selectedKeys.length === records.length;

  function toggleKey(key: string) {
    const otherKeys = selectedKeys.filter((selectedKey) => selectedKey !== key);
    onChange(selectedKeys.includes(key) ? otherKeys : [...otherKeys, key]);
  }

  return (
    <ListSection
      title="Deleted since this backup"
      footer="These stay deleted unless you tick them."
    >
      {records.length > 2 && (
        <ChoiceRow
          role="checkbox"
          title={`Bring back all ${formatter.formatNumber(records.length)}`}
          titleTone="accent"
          isSelected={areAllSelected}
          onPress={() => onChange(areAllSelected ? [] : records.map(({ key }) => key))}
        />
      )}
      {records.slice(0, visibleCount).map((record) => (
        <ChoiceRow
          key={record.key}
          role="checkbox"
          {...describeDeletedRecord(record, formatter, today)}
          isSelected={selectedKeys.includes(record.key)}
          onPress={() => toggleKey(record.key)}
        />
      ))}
      {records.length > visibleCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
