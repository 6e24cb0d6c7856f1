import { Page } from '@/layouts/Page.layout';

export function TodayScreen() {
  return <Page title="Today">{null}</Page>;
}
