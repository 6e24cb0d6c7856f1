import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useToasts } from '@/components/overlays/ToastProvider';
import { selectCompounds } from '@/db/queries/compound.queries';

import type { DevEnvironment } from '../DevEnvironment';
import type { SampleProfile } from '../sampleData/addSampleProtocols';

export function SampleDataSection({ store }: DevEnvironment) {
  const { showToast } = useToasts();

  function loadSample(profile: SampleProfile) {
    if (selectCompounds(store.context.db).length > 0) {
      showToast({ tone: 'warning', message: 'Erase all data first, in Settings → Data.' });
      return;
    }
    vialnoteDev.loadSample(profile);
    showToast({ message: 'Sample data loaded' });
  }

  return (
    <ListSection title="Sample data">
      <ListRow
        title="Weekly GLP-1 user"
        description="One compound on the free plan"
        onPress={() => loadSample('weekly')}
      />
      <ListRow
        title="Stack with a year of history"
        description="Cycles, stock and labs on the paid plan"
        onPress={() => loadSample('stack')}
      />
    </ListSection>
  );
}
