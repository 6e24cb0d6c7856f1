import { Page } from '@/layouts/Page.layout';

export function HistoryScreen() {
  return <Page title="History">{null}</Page>;
}
