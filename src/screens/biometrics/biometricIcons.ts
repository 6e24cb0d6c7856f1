import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Weight from 'lucide-react-native/icons/weight';

import type { BiometricType } from '@/domain/biometrics/biometric';

export const BIOMETRIC_ICONS: Record<BiometricType, LucideIcon> = {
  weight: Weight,
  glucose: Droplet,
  bp: HeartPulse,
  note: NotebookPen,
};
