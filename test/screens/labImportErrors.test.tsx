import { screen } from '@testing-library/react-native';

import { MAX_PDF_BYTES } from '@/domain/limits';

import {
  FERRITIN,
  formatExtractionReply,
  HEMATOCRIT,
  listSentPages,
  openLabImport,
  openWithPhotos,
  readPages,
} from '../support/labImportHelpers';
import { flushUpdates, press } from '../support/renderApp';

async function expectMessageAndManualEntry(message: RegExp) {
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await press('Enter by hand');
  expect(await screen.findByRole('button', { name: 'Save report' })).toBeOnTheScreen();
}

describe('opening pages', () => {
  it("links a denied camera to the phone's settings", async () => {
    const { context } = await openLabImport('camera', ({ camera }) => {
      camera.isPermissionGranted = false;
    });
    await press('Open phone settings');
    expect(context.links.appSettingsOpenCount).toBe(1);
    await expectMessageAndManualEntry(/not allowed to use the camera/);
  });

  it.each([
    ['locked', /locked with a password/],
    ['invalid', /could not be opened as a PDF/],
  ] as const)('explains a PDF that is %s, and discards its copy', async (status, message) => {
    const { context } = await openLabImport('pdf', ({ documentPicker, pdfRenderer }) => {
      documentPicker.queueDocument('labs.pdf', 'content');
      pdfRenderer.info = { status };
    });
    await expectMessageAndManualEntry(message);
    expect(context.documentPicker.temporaryFiles.size).toBe(0);
  });

  it('explains an oversized PDF', async () => {
    await openLabImport('pdf', ({ documentPicker }) =>
      documentPicker.queueDocument('labs.pdf', new Uint8Array(MAX_PDF_BYTES + 1)),
    );
    await expectMessageAndManualEntry(/larger than 25 MB/);
  });

  it('offers the other sources after a cancelled picker', async () => {
    await openWithPhotos();
    await press(/^Take photos/);
    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('reading pages', () => {
  it('explains a model without vision', async () => {
    const { provider } = await openWithPhotos('first');
    provider.queueFailure('noVision');
    await readPages();
    expect(await screen.findByRole('button', { name: 'Open provider settings' })).toBeOnTheScreen();
    await expectMessageAndManualEntry(/cannot read pictures/);
  });

  it('explains pages without results', async () => {
    const { provider } = await openWithPhotos('first');
    provider.queueReply(formatExtractionReply([]));
    await readPages();
    await expectMessageAndManualEntry(/saw no lab results/);
  });

  it('rejects a cut stream even when its text is valid JSON', async () => {
    const { provider } = await openWithPhotos('first');
    const stream = provider.queueStream();
    await readPages();
    stream.emitToken(formatExtractionReply([HEMATOCRIT]));
    await flushUpdates();
    stream.disconnect();
    expect(await screen.findByText(/was lost before the reply finished/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save report' })).toBeNull();
  });

  it('continues at the failed page, after asking again', async () => {
    const { context, provider } = await openWithPhotos('first', 'second');
    provider.queueReply(formatExtractionReply([HEMATOCRIT]));
    provider.queueFailure('rateLimited');
    provider.queueReply(formatExtractionReply([FERRITIN]));
    await readPages();
    await screen.findByText(/Try again in 30 seconds/);
    await readPages();

    expect(await screen.findByText(/^2 results read/)).toBeOnTheScreen();
    expect(listSentPages(context)).toEqual(['first', 'second', 'second']);
  });

  it('shows progress, and sends no further page after Cancel', async () => {
    const { context, provider } = await openWithPhotos('first', 'second', 'third');
    provider.queueReply(formatExtractionReply([HEMATOCRIT]));
    provider.queueStream();
    await readPages();
    await screen.findByText('Page 2 of 3');
    await press('Cancel');

    expect(context.http.requests.at(-1)?.signal?.aborted).toBe(true);
    expect(await screen.findByRole('button', { name: 'Read 3 pages' })).toBeOnTheScreen();
    expect(listSentPages(context)).toEqual(['first', 'second']);
  });

  it('aborts the request when the user leaves', async () => {
    const { context, provider } = await openWithPhotos('first');
    provider.queueStream();
    await readPages();
    await press('Back');
    await press('Discard');
    expect(context.http.requests.at(-1)?.signal?.aborted).toBe(true);
  });
});
