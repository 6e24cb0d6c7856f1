import type { Page } from 'playwright-core';

import type { DemoOutcome } from '../../dev/advisor/createDemoHttp';
import { allowEverything, openDemoAdvisor, sendFirstMessage } from '../support/chat';
import { navigateTo, openTab, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

type Step = (page: Page) => Promise<unknown>;

function runSteps(...steps: Step[]): Step {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

function createPressStep(name: string | RegExp): Step {
  return (page) => pressButton(page, name);
}

const openConsent = runSteps(openDemoAdvisor, (page) =>
  sendFirstMessage(page, 'Can I take my shots at one time of day?'),
);

const receiveReply = runSteps(openConsent, allowEverything, (page) =>
  page.getByText(/^Remembered/).waitFor(),
);

const receivePatternReply = runSteps(
  openDemoAdvisor,
  (page) => sendFirstMessage(page, 'Every other day, or a pause'),
  allowEverything,
  (page) => page.getByText(/^Each dose stays/).waitFor(),
);

function createOutcomeStep(outcome: DemoOutcome, expectedText: string): Step {
  return runSteps(
    (page) => page.evaluate((value) => vialnoteDev.demoProvider.setOutcome(value), outcome),
    openConsent,
    createPressStep('Allow'),
    (page) => page.getByText(expectedText, { exact: true }).waitFor(),
  );
}

const openProviders: Step = (page) => navigateTo(page, 'ProviderSettings');
const openMemory: Step = (page) => navigateTo(page, 'Memory');
const openSharing: Step = (page) => navigateTo(page, 'DataSharing');

const lapse: Step = (page) =>
  page.evaluate(() => {
    vialnoteDev.adapters.billing.setOwnedPlan(null);
    vialnoteDev.adapters.billing.notifyListeners();
  });

const PAID_SCENES: Scene[] = [
  { name: 'advisor-setup', prepare: (page) => openTab(page, 'Advisor') },
  { name: 'advisor-empty', prepare: openDemoAdvisor },
  { name: 'advisor-list', isMain: true, prepare: runSteps(receiveReply, createPressStep('Back')) },
  { name: 'advisor-lapsed', prepare: runSteps(receiveReply, lapse) },
  { name: 'advisor-providers', prepare: openProviders },
  {
    name: 'advisor-provider-hosted',
    prepare: runSteps(
      openProviders,
      (page) => page.getByRole('radio', { name: 'Mistral' }).click(),
      createPressStep('Save'),
    ),
  },
  {
    name: 'advisor-provider-tested',
    isMain: true,
    prepare: runSteps(
      openDemoAdvisor,
      openProviders,
      createPressStep('Find models'),
      createPressStep('Allow'),
      createPressStep('Test'),
      (page) => page.getByText(/^Connected/).waitFor(),
    ),
  },
  {
    name: 'advisor-chat-new',
    prepare: runSteps(openDemoAdvisor, createPressStep('New conversation')),
  },
  { name: 'advisor-consent', isMain: true, prepare: openConsent },
  {
    name: 'advisor-context',
    height: 2_000,
    prepare: runSteps(
      openConsent,
      createPressStep('Select all'),
      createPressStep('See what is sent'),
    ),
  },
  { name: 'advisor-chat', isMain: true, prepare: receiveReply },
  {
    name: 'advisor-chat-applied',
    height: 1_000,
    prepare: runSteps(
      receiveReply,
      createPressStep(/^Apply: Change time/),
      createPressStep(/^Dismiss/),
    ),
  },
  { name: 'advisor-chat-pattern', height: 1_100, prepare: receivePatternReply },
  {
    name: 'advisor-chat-outdated',
    prepare: runSteps(receivePatternReply, createPressStep(/^Apply: Change days/)),
  },
  {
    name: 'advisor-chat-unshared',
    prepare: runSteps(
      openDemoAdvisor,
      openSharing,
      createPressStep('Choose what to share'),
      createPressStep('Allow'),
      (page) => navigateTo(page, 'Chat'),
    ),
  },
  { name: 'advisor-chat-markdown', prepare: createOutcomeStep('reply', 'link') },
  { name: 'advisor-chat-waiting', prepare: createOutcomeStep('timedOut', 'Thinking…') },
  { name: 'advisor-chat-cut', prepare: createOutcomeStep('connectionLost', 'Retry') },
  { name: 'advisor-chat-rejected-key', prepare: createOutcomeStep('invalidKey', 'Retry') },
  { name: 'advisor-memory-empty', prepare: openMemory },
  { name: 'advisor-memory', prepare: runSteps(receiveReply, openMemory) },
  {
    name: 'advisor-memory-editor',
    prepare: runSteps(receiveReply, openMemory, createPressStep(/^Keep shots/)),
  },
  { name: 'advisor-sharing', prepare: runSteps(receiveReply, openSharing) },
  { name: 'advisor-sharing-off', prepare: runSteps(openDemoAdvisor, openSharing) },
];

export default [
  { name: 'advisor-locked', prepare: (page) => openTab(page, 'Advisor') },
  ...PAID_SCENES.map((scene): Scene => ({ ...scene, data: 'stack' })),
] satisfies Scene[];
