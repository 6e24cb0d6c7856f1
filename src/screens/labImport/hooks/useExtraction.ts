import { useEffect, useRef, useState } from 'react';

import type { Destination } from '@/domain/advisor/providerConfig';
import { groupPagesByDate, type DatedPageGroup } from '@/domain/labImport/groupPagesByDate';
import type { LabPage } from '@/domain/labImport/labPage';
import { mergeExtractions, type ReportExtraction } from '@/domain/labImport/mergeExtractions';
import type { PageExtraction } from '@/domain/labImport/parseExtraction';
import { useExtractLabPageMutation } from '@/store/labImport.api';

export type ExtractionState =
  | { status: 'idle' | 'noResults' }
  | { status: 'running'; completedCount: number; hostname: string }
  | { status: 'failed'; error: unknown }
  | { status: 'multipleDates'; groups: DatedPageGroup[]; extractions: PageExtraction[] }
  /** `pages` are those that `report` was read from. */
  | { status: 'done'; report: ReportExtraction; pages: LabPage[] };

export type Extraction = ReturnType<typeof useExtraction>;

function resolveFinalState(pages: LabPage[], extractions: PageExtraction[]): ExtractionState {
  const groups = groupPagesByDate(extractions);
  if (groups.length > 1) return { status: 'multipleDates', groups, extractions };
  const report = mergeExtractions(extractions);
  return report.rows.length > 0 ? { status: 'done', report, pages } : { status: 'noResults' };
}

/** Reads `pages` in order. After a failure or Cancel, finished pages are not sent again. */
export function useExtraction(pages: LabPage[]) {
  const [extractLabPage] = useExtractLabPageMutation();
  const [state, setState] = useState<ExtractionState>({ status: 'idle' });
  const finishedPagesRef = useRef(new Map<LabPage, PageExtraction>());
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(approvedDestination: Destination) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { hostname } = approvedDestination;
    const extractions: PageExtraction[] = [];
    try {
      for (const page of pages) {
        setState({ status: 'running', completedCount: extractions.length, hostname });
        const extraction =
          finishedPagesRef.current.get(page) ??
          (await extractLabPage({ page, approvedDestination, signal }).unwrap());
        if (signal.aborted) return;
        // An empty page is read again, since the user may switch to a better model.
        if (extraction.rows.length > 0) finishedPagesRef.current.set(page, extraction);
        extractions.push(extraction);
      }
      setState(resolveFinalState(pages, extractions));
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', error });
    }
  }

  return {
    state,
    start,
    cancel() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
    /** Opens the review table with the results of the pages at `pageIndexes` only. */
    reviewPages(pageIndexes: number[]) {
      if (state.status !== 'multipleDates') return;
      const isChosen = (_item: unknown, index: number) => pageIndexes.includes(index);
      const report = mergeExtractions(state.extractions.filter(isChosen));
      setState({ status: 'done', report, pages: pages.filter(isChosen) });
    },
    /** Opens the review table without any result, for typing beside the pages. */
    skip: () => setState({ status: 'done', report: mergeExtractions([]), pages }),
  };
}
