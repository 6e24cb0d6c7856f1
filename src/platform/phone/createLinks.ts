import { Linking } from 'react-native';

import type { Links } from '../links';

export function createLinks(): Links {
  return {
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
