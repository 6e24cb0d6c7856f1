import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Files from 'lucide-react-native/icons/files';
import { View } from 'react-native';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import type { DatedPageGroup } from '@/domain/labImport/groupPagesByDate';
import type { LabPage } from '@/domain/labImport/labPage';
import { Page } from '@/layouts/Page.layout';
import { formatPageNumbers } from '@/lib/describeExtraction';
import { formatShortDate } from '@/lib/formatDate';
import { useTodayDate } from '@/store/hooks';

import { PageViewer } from './PageViewer';

interface DateChoiceStepProps {
  groups: DatedPageGroup[];
  pages: LabPage[];
  onChoose: (pageIndexes: number[]) => void;
}

/** A report has one collection date, so the results of another must not be saved under it. */
export function DateChoiceStep({ groups, pages, onChoose }: DateChoiceStepProps) {
  const today = useTodayDate();
  return (
    <Page title="Choose a date" subtitle="These pages have different dates">
      <View className="h-64">
        <PageViewer pages={pages} />
      </View>
      <ListSection footer="A report holds one draw. Import the other pages afterwards.">
        {groups.map(({ date, pageIndexes }) => (
          <ListRow
            key={date}
            icon={CalendarDays}
            title={formatShortDate(date, today)}
            description={`Results on ${formatPageNumbers(pageIndexes)}`}
            onPress={() => onChoose(pageIndexes)}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListRow
          icon={Files}
          title="They are all one draw"
          description="A date was misread"
          onPress={() => onChoose(pages.map((_page, index) => index))}
        />
      </ListSection>
    </Page>
  );
}
