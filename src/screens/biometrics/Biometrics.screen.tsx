import { Page } from '@/layouts/Page.layout';

export function BiometricsScreen() {
  return <Page title="Biometrics">{null}</Page>;
}
