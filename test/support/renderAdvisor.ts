import type { DataCategory } from '@/domain/advisor/dataCategory';

import type { TestContext } from './createTestContext';
import { press, renderApp, typeText } from './renderApp';
import { setUpScriptedProvider } from './ScriptedProvider';

/** Opens the Advisor tab with a scripted provider. Null `categories` leaves it without consent. */
export async function renderAdvisor(
  categories?: DataCategory[] | null,
  seed?: (context: TestContext) => unknown,
) {
  let providerPromise: ReturnType<typeof setUpScriptedProvider> | undefined;
  const app = await renderApp({
    async seed(context) {
      providerPromise = setUpScriptedProvider(context, categories);
      await providerPromise;
      await seed?.(context);
    },
  });
  if (!providerPromise) throw new Error('renderApp did not call seed');
  await press('Advisor', 'tab');
  return { ...app, provider: await providerPromise };
}

export async function sendChatMessage(text: string): Promise<void> {
  await typeText('Message', text);
  await press('Send');
}

export async function startConversation(text: string): Promise<void> {
  await press('New conversation');
  await sendChatMessage(text);
}
