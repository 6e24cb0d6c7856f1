import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Page } from '@/layouts/Page.layout';
import { usePreferences } from '@/store/hooks';
import { useEntitlement } from '@/store/useEntitlement';

import { AdvisorSettingsSection } from '../advisor/components/AdvisorSettingsSection';
import { AppLockRow } from '../appLock/AppLockRow';
import { DisplaySection } from './components/DisplaySection';
import { SyncRow } from './components/SyncRow';

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const { areRemindersEnabled } = usePreferences();
  const { tier } = useEntitlement();
  return (
    <Page title="Settings" subtitle="No account, no tracking">
      <ListSection>
        <ListRow
          icon={BadgeCheck}
          title="Subscription"
          value={tier === 'pro' ? 'Pro' : 'Free'}
          onPress={() => navigate('Subscription')}
        />
      </ListSection>
      <ListSection title="Doses">
        <ListRow
          icon={Bell}
          title="Reminders"
          value={areRemindersEnabled ? 'On' : 'Off'}
          onPress={() => navigate('ReminderSettings')}
        />
        <ListRow icon={MapPin} title="Site rotation" onPress={() => navigate('SiteRotation')} />
      </ListSection>
      <ListSection title="Your data">
        <ListRow
          icon={FolderDown}
          title="Data"
          description="Import, export, backup and reports"
          onPress={() => navigate('Data')}
        />
        <SyncRow />
        <AppLockRow />
      </ListSection>
      <AdvisorSettingsSection />
      <DisplaySection />
      <ListSection title="About">
        <ListRow
          icon={Stethoscope}
          title="Medical disclaimer"
          onPress={() => navigate('Disclaimer')}
        />
        <ListRow icon={Shield} title="Privacy policy" onPress={() => navigate('PrivacyPolicy')} />
        <ListRow icon={FileText} title="Terms of use" onPress={() => navigate('Terms')} />
      </ListSection>
    </Page>
  );
}
