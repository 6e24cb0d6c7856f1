import { useState } from 'react';

import { useBackButton } from '@/components/useBackButton';
import { useSavePreferences } from '@/components/useSavePreferences';
import { useAdapters, useLocaleSettings } from '@/store/hooks';

import { DisclaimerStep } from './components/DisclaimerStep';
import { NotificationsStep } from './components/NotificationsStep';
import { WelcomeStep, type FirstScreen } from './components/WelcomeStep';

interface OnboardingScreenProps {
  onChooseFirstScreen: (firstScreen?: FirstScreen) => void;
}

export function OnboardingScreen({ onChooseFirstScreen }: OnboardingScreenProps) {
  const [step, setStep] = useState<'welcome' | 'disclaimer' | 'notifications'>('welcome');
  const { clock } = useAdapters();
  const { usesPounds } = useLocaleSettings();
  const savePreferences = useSavePreferences();
  useBackButton(
    () => setStep(step === 'notifications' ? 'disclaimer' : 'welcome'),
    step !== 'welcome',
  );

  function leaveWelcome(firstScreen?: FirstScreen) {
    onChooseFirstScreen(firstScreen);
    setStep('disclaimer');
  }

  async function acknowledgeDisclaimer() {
    const disclaimerAcknowledgedAt = clock.getNow().toISOString();
    if (await savePreferences({ disclaimerAcknowledgedAt })) setStep('notifications');
  }

  function completeOnboarding() {
    void savePreferences({ hasCompletedOnboarding: true, weightUnit: usesPounds ? 'lb' : 'kg' });
  }

  switch (step) {
    case 'welcome':
      return <WelcomeStep onContinue={leaveWelcome} />;
    case 'disclaimer':
      return <DisclaimerStep onContinue={acknowledgeDisclaimer} />;
    case 'notifications':
      return <NotificationsStep onContinue={completeOnboarding} />;
  }
}
