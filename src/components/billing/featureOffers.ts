import type { LucideIcon } from 'lucide-react-native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Cloud from 'lucide-react-native/icons/cloud';
import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Syringe from 'lucide-react-native/icons/syringe';
import TestTubes from 'lucide-react-native/icons/test-tubes';

import type { PaidFeature } from '@/domain/entitlement/tierRules';

interface FeatureOffer {
  icon: LucideIcon;
  name: string;
  headline: string;
  summary: string;
  benefits: string[];
  /** What still works, and what does not, for data that exists without the paid tier. */
  lockedMessage: string;
}

export const FEATURE_OFFERS: Record<PaidFeature, FeatureOffer> = {
  multipleCompounds: {
    icon: Syringe,
    name: 'All compounds',
    headline: 'Track your whole protocol',
    summary: 'The free plan covers one compound. Pro has room for as many as you take.',
    benefits: ['A schedule and reminders for each', 'Everything due today in one list'],
    lockedMessage:
      'The free plan covers one compound, so this one is locked and its reminders have stopped. Its history stays.',
  },
  advancedSchedules: {
    icon: CalendarSync,
    name: 'Cycles',
    headline: 'Schedule any cycle',
    summary: 'Every few days, on and off weeks, or a run with an end date.',
    benefits: ['Days off are counted for you', 'Reminders stop when a run ends'],
    lockedMessage: 'Your schedule keeps running. A new interval, cycle or run needs Pro.',
  },
  inventory: {
    icon: Package,
    name: 'Inventory',
    headline: 'Know before you run out',
    summary: 'Each dose you log comes off the open vial, so you always know what is left.',
    benefits: [
      'Doses and days left for each compound',
      'A warning in time to reorder',
      'Opened and expiry dates for every vial',
    ],
    lockedMessage:
      'Your vials stay here, and logged doses still come off them. Low-stock notifications and changes to vials need Pro.',
  },
  labs: {
    icon: TestTubes,
    name: 'Labs',
    headline: 'See your labs over time',
    summary: 'Keep every report in one place, beside the doses you took.',
    benefits: [
      'Trends against your lab’s own ranges',
      'Low and high results at a glance',
      'Type results in, or have your own AI provider read a photo or PDF',
    ],
    lockedMessage: 'Your results stay readable. Adding or editing reports needs Pro.',
  },
  advisor: {
    icon: Sparkles,
    name: 'AI advisor',
    headline: 'Talk through your log',
    summary: 'Ask about your own history with an AI provider you choose. Not medical advice.',
    benefits: [
      'Use your own key, or a model on your own computer',
      'Nothing is shared until you allow it',
      'Review each schedule change before it applies',
    ],
    lockedMessage: 'Your conversations stay readable. Sending new messages needs Pro.',
  },
  sync: {
    icon: Cloud,
    name: 'Cloud sync',
    headline: 'Keep your phones in step',
    summary: 'Sync through a folder in your own cloud. There is no account and no Vialnote server.',
    benefits: [
      'Works with a folder in iCloud Drive, Nextcloud and similar',
      'Log on either phone, even offline',
    ],
    lockedMessage: 'Sync has stopped, and your data stays on this phone. It resumes with Pro.',
  },
};
