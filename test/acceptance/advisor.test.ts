import { screen } from '@testing-library/react-native';

import { selectCompoundVersions } from '@/db/queries/schedule.queries';

import { formatStructuredBlock } from '../../dev/advisor/scriptedResponses';
import { renderAdvisor, sendChatMessage, startConversation } from '../support/renderAdvisor';
import { press } from '../support/renderApp';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

it('acceptance check 8: the consent sheet names the provider and hostname, and nothing is sent until Allow', async () => {
  const { context, provider } = await renderAdvisor(null);
  provider.queueReply('Here is your summary.');

  await startConversation('How am I doing?');
  expect(await screen.findByRole('heading', { name: 'Share with Ollama?' })).toBeOnTheScreen();
  expect(screen.getByText('desk.local')).toBeOnTheScreen();
  expect(context.http.requests).toHaveLength(0);

  await press('Allow');
  expect(await screen.findByText('Here is your summary.')).toBeOnTheScreen();
  expect(context.http.requests).toHaveLength(1);
});

it('acceptance check 9: after consent is withdrawn the next message asks again, and conversations remain', async () => {
  const { context, provider } = await renderAdvisor();
  provider.queueReply('First answer');
  await startConversation('First question');
  await screen.findByText('First answer');
  await press('Back');

  await press('Settings', 'tab');
  await press(/AI data sharing/);
  await press('Withdraw permission');
  await press('Back');

  await press('Advisor', 'tab');
  await press(/^First question/);
  expect(await screen.findByText('First answer')).toBeOnTheScreen();
  await sendChatMessage('Second question');
  expect(await screen.findByRole('heading', { name: 'Share with Ollama?' })).toBeOnTheScreen();
  expect(context.http.requests).toHaveLength(1);
});

it('acceptance check 10: applying one of two cards and dismissing the other creates one version', async () => {
  const { context, provider } = await renderAdvisor(undefined, (seedContext) => {
    for (const name of ['Semaglutide', 'Vitamin B12']) {
      seedVersion(seedContext, seedCompound(seedContext, { id: name, name }).id);
    }
  });
  const suggestions = [
    { action: 'changeSlots', compound: 'Semaglutide', slots: ['night'] },
    { action: 'pause', compound: 'Vitamin B12' },
  ];
  provider.queueReply(`Two changes.${formatStructuredBlock({ suggestions })}`);

  await startConversation('Move one and pause the other');
  await press('Apply: Change time of day, Semaglutide');
  await press('Dismiss: Pause, Vitamin B12');

  expect(await screen.findByText('Applied')).toBeOnTheScreen();
  expect(await screen.findByText('Dismissed')).toBeOnTheScreen();
  expect(selectCompoundVersions(context.db, 'Semaglutide')).toMatchObject([
    { slots: ['morning'] },
    { slots: ['night'] },
  ]);
  expect(selectCompoundVersions(context.db, 'Vitamin B12')).toHaveLength(1);
});
