import { Page } from '@/layouts/Page.layout';

export function OnboardingScreen() {
  return <Page title="Onboarding">{null}</Page>;
}
