import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';

import { BackupSections } from '../backup/components/BackupSections';
import { ExportSection } from './components/ExportSection';
import { SamplePackRow } from './components/SamplePackRow';

export function DataScreen({ navigation }: ScreenProps<'Data'>) {
  return (
    <Page title="Data">
      <ListSection>
        <ListRow
          icon={FileText}
          title="Report for your doctor"
          description="A PDF of any period"
          onPress={() => navigation.navigate('Report')}
        />
      </ListSection>
      <ListSection title="Import">
        <ListRow
          icon={FileDown}
          title="Import a spreadsheet"
          description="From an app, a device or your own"
          onPress={() => navigation.navigate('Import')}
        />
        <SamplePackRow />
      </ListSection>
      <ExportSection />
      <BackupSections />
    </Page>
  );
}
