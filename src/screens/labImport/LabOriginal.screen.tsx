import FileX from 'lucide-react-native/icons/file-x';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Page } from '@/layouts/Page.layout';
import { formatShortDate } from '@/lib/formatDate';
import { formatCount } from '@/lib/formatText';
import type { ScreenProps } from '@/navigation/routes';
import { useTodayDate } from '@/store/hooks';
import { useGetLabOriginalQuery } from '@/store/labImport.api';

import { PageViewer } from './components/PageViewer';

const MISSING_FILE_MESSAGE =
  'It may not have synced yet, or it was left out of a backup. The results are saved either way.';

export function LabOriginalScreen({ route }: ScreenProps<'LabOriginal'>) {
  const query = useGetLabOriginalQuery(route.params.reportId);
  const today = useTodayDate();
  return (
    <Page
      title="Original"
      subtitle={query.data && `Report of ${formatShortDate(query.data.date, today)}`}
      isScrollable={false}
    >
      <View className="flex-1 gap-3 p-4">
        <QueryContent query={query}>
          {({ pages, missingFileCount }) =>
            pages.length === 0 ? (
              <EmptyState
                icon={FileX}
                color="muted"
                title="The original is not on this phone"
                message={MISSING_FILE_MESSAGE}
              />
            ) : (
              <>
                {missingFileCount > 0 && (
                  <Notice
                    title={`${formatCount(missingFileCount, 'page')} not on this phone`}
                    message={MISSING_FILE_MESSAGE}
                  />
                )}
                <PageViewer pages={pages} />
              </>
            )
          }
        </QueryContent>
      </View>
    </Page>
  );
}
