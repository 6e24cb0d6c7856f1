import { Page } from '@/layouts/Page.layout';

export function SettingsScreen() {
  return <Page title="Settings">{null}</Page>;
}
