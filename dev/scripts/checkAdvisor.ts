import { parseArgs } from 'node:util';

import { UserError } from '@/domain/UserError';
import { collectReply } from '@/services/advisor/collectReply';
import { createChatCompletionsClient } from '@/services/advisor/createChatCompletionsClient';
import { TEST_MESSAGE } from '@/services/advisor/providerRequest.service';

const USAGE = 'Usage: [ADVISOR_API_KEY=...] npm run advisor:check -- BASE_URL [--model NAME]';

/** The app's failure codes are finer than the outcomes. A code that is absent is its own outcome. */
const OUTCOMES_BY_CODE: Record<string, string> = {
  connectionLost: 'incomplete',
  emptyReply: 'incomplete',
  dailyLimit: 'rateLimited',
  timedOut: 'unreachable',
};

async function checkAdvisor(baseUrl: string, model: string) {
  const adapters = { http: { fetch }, clock: { getNow: () => new Date() } };
  const apiKey = process.env.ADVISOR_API_KEY ?? null;
  let text = '';
  try {
    const provider = createChatCompletionsClient(adapters, { baseUrl, model, apiKey });
    const tokens = provider.send('', [TEST_MESSAGE], new AbortController().signal);
    await collectReply(tokens, (textSoFar) => (text = textSoFar));
    return { outcome: 'done', text, retryAfterSeconds: null };
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    console.log(error.userMessage);
    const outcome = OUTCOMES_BY_CODE[error.code] ?? error.code;
    return { outcome, text, retryAfterSeconds: error.details.retryAfterSeconds ?? null };
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { model: { type: 'string', default: 'default' } },
});
const [baseUrl] = positionals;
if (baseUrl) {
  void checkAdvisor(baseUrl, values.model).then((result) => console.log(JSON.stringify(result)));
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
