import Cloud from 'lucide-react-native/icons/cloud';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';

export function SyncIntro() {
  return (
    <ListSection
      title="How it works"
      footer="The files are not encrypted by Vialnote. Anyone who can open the folder can read them."
    >
      <ListRow
        icon={FolderPlus}
        title="Choose an empty folder"
        description="One that your cloud syncs, such as in iCloud Drive or Nextcloud"
      />
      <ListRow
        icon={TabletSmartphone}
        title="Choose it on each device"
        description="Their logs are combined, and none is lost"
      />
      <ListRow
        icon={Cloud}
        title="Your cloud, no account"
        description="Your data never passes through a Vialnote server"
      />
      <ListRow
        icon={ShieldCheck}
        title="Keys stay here"
        description="API keys, AI permissions and settings do not sync"
      />
    </ListSection>
  );
}
