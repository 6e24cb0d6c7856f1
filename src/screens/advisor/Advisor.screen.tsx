import { Page } from '@/layouts/Page.layout';

export function AdvisorScreen() {
  return <Page title="Advisor">{null}</Page>;
}
