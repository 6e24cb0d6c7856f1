import type { PageSource } from '@/screens/labImport/hooks/useLabPages';

import type { TestContext } from './createTestContext';
import { navigateTo, press, renderApp } from './renderApp';
import { setUpScriptedProvider } from './ScriptedProvider';

export const HEMATOCRIT = { name: 'Hematocrit', value: '51.8', unit: '%', range: '37.5-51.0' };
export const FERRITIN = { name: 'Ferritin', value: '88', unit: 'ng/mL', range: '30-400' };

export function formatExtractionReply(
  results: object[],
  collectionDate: string | null = '2026-12-29',
) {
  return JSON.stringify({ labName: 'North Lab', collectionDate, results });
}

/** Opens the import with a provider that has no stored consent. */
export async function openLabImport(
  source: PageSource,
  configure?: (context: TestContext) => unknown,
) {
  let provider: Awaited<ReturnType<typeof setUpScriptedProvider>> | undefined;
  const { context } = await renderApp({
    async seed(seededContext) {
      provider = await setUpScriptedProvider(seededContext, null);
      await configure?.(seededContext);
    },
  });
  if (!provider) throw new Error('renderApp did not call seed');
  await navigateTo('LabImport', { source });
  return { context, provider };
}

export function openWithPhotos(...labels: string[]) {
  return openLabImport('library', ({ photoLibrary }) => photoLibrary.queuePhotos(...labels));
}

export async function readPages(): Promise<void> {
  await press(/^Read \d+ page/);
  await press('Allow');
}

/** The labels of the fake pages in all requests so far. */
export function listSentPages({ http }: TestContext): string[] {
  return http.requests.flatMap(({ body = '' }) =>
    [...body.matchAll(/data:image\/jpeg;base64,([^"]+)/g)].map(([, base64 = '']) => atob(base64)),
  );
}
