import { screen, waitFor } from '@testing-library/react-native';

import { EXTRACTION_PROMPT } from '@/domain/labImport/extractionPrompt';
import { getConsent } from '@/services/advisor/consent.service';
import { createLabReport, getLabReport, listLabReports } from '@/services/labs.service';

import type { TestContext } from '../support/createTestContext';
import { buildLabReport, buildLabRow } from '../support/healthBuilders';
import {
  FERRITIN,
  formatExtractionReply,
  HEMATOCRIT,
  listSentPages,
  openLabImport,
  openWithPhotos,
  readPages,
} from '../support/labImportHelpers';
import { navigateTo, pickValue, press, renderApp, typeText } from '../support/renderApp';

function getSavedReport(context: TestContext) {
  const reports = listLabReports(context, 10);
  expect(reports).toHaveLength(1);
  return getLabReport(context, reports[0]?.id ?? '');
}

function readOriginals(context: TestContext): string[] {
  const { filePaths } = getSavedReport(context);
  return filePaths.map((name) => new TextDecoder().decode(context.fileStore.files.get(name)));
}

describe('consent', () => {
  it('shows a page enlarged before anything is sent', async () => {
    await openWithPhotos('first', 'second');
    await press('Enlarge page 2');
    expect(await screen.findByRole('heading', { name: 'Page 2' })).toBeOnTheScreen();
  });

  it('names the provider and hostname, and sends nothing on Cancel', async () => {
    const { context } = await openWithPhotos('first');
    await press('Read 1 page');
    expect(await screen.findByText('Send 1 page to Ollama?')).toBeOnTheScreen();
    expect(screen.getByText('desk.local')).toBeOnTheScreen();
    await press('Cancel');
    expect(context.http.requests).toEqual([]);
  });

  it('sends only the selected pages and the prompt, and grants no chat consent', async () => {
    const { context, provider } = await openWithPhotos('cover letter', 'results');
    provider.queueReply(formatExtractionReply([HEMATOCRIT]));
    await press('Page 1', 'checkbox');
    await readPages();
    await screen.findByRole('heading', { name: 'Check the results' });

    expect(listSentPages(context)).toEqual(['results']);
    expect(provider.getLastBody().messages).toEqual([
      {
        role: 'user',
        content: [
          { type: 'text', text: EXTRACTION_PROMPT },
          expect.objectContaining({ type: 'image_url' }),
        ],
      },
    ]);
    expect(getConsent(context)).toBeNull();
  });
});

describe('review', () => {
  async function reviewCameraPages() {
    const { context, provider } = await openLabImport('camera');
    provider.queueReply(formatExtractionReply([{ ...HEMATOCRIT, flag: 'Low' }]));
    provider.queueReply(formatExtractionReply([FERRITIN], null));
    await press('Take photo');
    await press('Take photo');
    await press('Done');
    await readPages();
    await screen.findByRole('heading', { name: 'Check the results' });
    return context;
  }

  it('stores nothing before the user confirms', async () => {
    const context = await reviewCameraPages();
    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
    await press('Back');
    await press('Discard');
    expect(listLabReports(context, 10)).toEqual([]);
    expect(context.fileStore.files.size).toBe(0);
  });

  it("saves the corrected rows with the app's own flags, and the photos", async () => {
    const context = await reviewCameraPages();
    await typeText('Result, row 2', '18');
    await press('Save report');
    await screen.findByText('Report saved');

    expect(getSavedReport(context)).toMatchObject({
      date: '2026-12-29',
      source: 'photo',
      labName: 'North Lab',
      markers: [
        { name: 'Hematocrit', value: 51.8, flag: 'high' },
        { name: 'Ferritin', value: 18, flag: 'low' },
      ],
    });
    expect(readOriginals(context)).toEqual(['camera photo 1', 'camera photo 2']);
  });

  it('keeps the form and leaves no file when the disk is full', async () => {
    const context = await reviewCameraPages();
    const writeFile = context.fileStore.writeFile.bind(context.fileStore);
    jest
      .spyOn(context.fileStore, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await press('Save report');
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('51.8')).toBeOnTheScreen();
    expect(context.fileStore.files.size).toBe(0);
  });

  it('asks for the date when the pages show none', async () => {
    const { context, provider } = await openWithPhotos('first');
    provider.queueReply(formatExtractionReply([HEMATOCRIT], null));
    await readPages();
    expect(await screen.findByText(/No collection date was found/)).toBeOnTheScreen();
    await press('Save report');
    expect(listLabReports(context, 10)).toEqual([]);

    await press(/^Collection date/);
    await pickValue('2026-12-01');
    await press('Save report');
    await screen.findByText('Report saved');
    expect(getSavedReport(context).date).toBe('2026-12-01');
  });

  it('points out a saved report with the same date and result', async () => {
    const { context, provider } = await openWithPhotos('first');
    createLabReport(
      context,
      buildLabReport('2026-12-29', [buildLabRow('HEMATOCRIT', '51.80', '%')]),
    );
    provider.queueReply(formatExtractionReply([HEMATOCRIT, FERRITIN]));
    await readPages();
    expect(await screen.findByText('You may have this report already')).toBeOnTheScreen();

    await press('Save report');
    await press('Cancel');
    expect(listLabReports(context, 10)).toHaveLength(1);
    await press('Save report');
    await press('Save anyway');
    await waitFor(() => expect(listLabReports(context, 10)).toHaveLength(2));
  });
});

describe('pages with different dates', () => {
  async function readTwoDraws() {
    const { context, provider } = await openWithPhotos('December', 'October');
    provider.queueReply(formatExtractionReply([HEMATOCRIT], '2026-12-29'));
    provider.queueReply(formatExtractionReply([FERRITIN], '2026-10-01'));
    await readPages();
    await screen.findByRole('heading', { name: 'Choose a date' });
    return context;
  }

  it("saves only the chosen date's results and photos", async () => {
    const context = await readTwoDraws();
    await press(/^1 Oct 2026/);
    await press('Save report');
    await screen.findByText('Report saved');

    const markers = [{ name: 'Ferritin' }];
    expect(getSavedReport(context)).toMatchObject({ date: '2026-10-01', markers });
    expect(readOriginals(context)).toEqual(['October']);
  });

  it('keeps all results when the user says that they are one draw', async () => {
    await readTwoDraws();
    await press(/^They are all one draw/);
    expect(await screen.findByText(/^2 results read/)).toBeOnTheScreen();
  });

  it('returns to the pages on Back', async () => {
    await readTwoDraws();
    await press('Back');
    expect(await screen.findByText('2 of 2 selected')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('returns to the pages on Back', async () => {
    await openWithPhotos('first');
    await press('Take more');
    await screen.findByRole('button', { name: 'Take photo' });
    await press('Back');
    expect(await screen.findByText('1 of 1 selected')).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  function openPdf(pageCount: number) {
    return openLabImport('pdf', ({ documentPicker, pdfRenderer }) => {
      documentPicker.queueDocument('labs.pdf', '%PDF original');
      pdfRenderer.info = { status: 'ready', pageCount };
    });
  }

  it('sends rendered pages, keeps the file and opens it from the report', async () => {
    const { context, provider } = await openPdf(2);
    provider.queueReply(formatExtractionReply([HEMATOCRIT]));
    provider.queueReply(formatExtractionReply([]));
    await readPages();
    expect(await screen.findByText('No results were found on page 2.')).toBeOnTheScreen();
    await press('Save report');
    await press(/View original/);
    await press('Next page');

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
    expect(listSentPages(context)).toEqual(['pdf page 1', 'pdf page 2']);
    expect(readOriginals(context)).toEqual(['%PDF original']);
    expect(context.documentPicker.temporaryFiles.size).toBe(0);
  });

  it('selects at most 20 pages of a long file', async () => {
    await openPdf(35);
    expect(await screen.findByText('20 of 35 selected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Read 20 pages' })).toBeOnTheScreen();
  });
});

describe('without a provider', () => {
  it('saves results typed beside the pages', async () => {
    const { context } = await renderApp({
      isPaid: true,
      seed: ({ photoLibrary }) => photoLibrary.queuePhotos('first'),
    });
    await navigateTo('LabImport', { source: 'library' });
    expect(await screen.findByRole('button', { name: 'Set up an AI provider' })).toBeOnTheScreen();
    await press('Enter by hand');
    await press(/^Collection date/);
    await pickValue('2026-12-01');
    await typeText('Marker, row 1', 'TSH');
    await typeText('Result, row 1', '1.2');
    await press('Save report');
    await screen.findByText('Report saved');

    expect(readOriginals(context)).toEqual(['first']);
    expect(context.http.requests).toEqual([]);
  });
});

it('explains an original that is not on this phone', async () => {
  const { context } = await renderApp({ isPaid: true });
  const report = buildLabReport('2026-12-29', [buildLabRow('TSH', '1.2')], {
    filePaths: [`${context.createId()}.pdf`],
  });
  await navigateTo('LabOriginal', { reportId: createLabReport(context, report) });
  expect(await screen.findByText('The original is not on this phone')).toBeOnTheScreen();
});

it('starts from the Labs screen', async () => {
  await renderApp({ isPaid: true });
  await navigateTo('Labs');
  await press('Add lab report');
  await press(/^Take photos/);
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
