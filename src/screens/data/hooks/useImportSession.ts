import { useRef, useState } from 'react';

import type { ImportPlan } from '@/domain/import/plan/importPlan';
import { NO_MAPPINGS } from '@/domain/import/plan/planImport';
import { recognizeLayout } from '@/domain/import/recognizeLayout';
import type { ImportProgress, ImportResult } from '@/services/importCommit.service';
import type { ImportRequest, PickedSpreadsheet } from '@/services/importPreview.service';
import { getErrorMessage } from '@/store/errors';
import { useAppDispatch } from '@/store/hooks';
import { chooseSpreadsheet, loadImportPlan, runImport } from '@/store/import.thunks';

/** How the user wants the file to be read. */
type ImportOptions = Required<Omit<ImportRequest, 'spreadsheet'>>;

type ImportStep =
  | { name: 'start'; fileErrorMessage?: string }
  | { name: 'columns'; file: PickedSpreadsheet; options: ImportOptions | null }
  | { name: 'review'; file: PickedSpreadsheet; options: ImportOptions; plan: ImportPlan }
  | { name: 'saving'; file: PickedSpreadsheet; progress: ImportProgress }
  | {
      name: 'result';
      file: PickedSpreadsheet;
      options: ImportOptions;
      result: ImportResult;
      rejectedRows: ImportPlan['rejectedRows'];
    };

export type StepNamed<Name extends ImportStep['name']> = Extract<ImportStep, { name: Name }>;

export type ImportSession = ReturnType<typeof useImportSession>;

export function createImportOptions(layout: ImportOptions['layout']): ImportOptions {
  return { layout, answers: {}, mappings: NO_MAPPINGS };
}

/** The steps of one import, from choosing the file to the result. */
export function useImportSession() {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [fileCount, setFileCount] = useState(0);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  async function advanceStep(getNextStep: () => Promise<ImportStep | null>) {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      const nextStep = await getNextStep();
      if (nextStep) setStep(nextStep);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsBusy(false);
    }
  }

  async function loadReviewStep(file: PickedSpreadsheet, options: ImportOptions) {
    const plan = await dispatch(loadImportPlan({ spreadsheet: file.spreadsheet, ...options }));
    return { name: 'review', file, options, plan } as const;
  }

  async function loadFirstStep(): Promise<ImportStep | null> {
    const file = await dispatch(chooseSpreadsheet());
    if (!file) return null;
    setFileCount((count) => count + 1);
    const layout = recognizeLayout(file.spreadsheet.headers);
    if (!layout) return { name: 'columns', file, options: null };
    return loadReviewStep(file, createImportOptions(layout));
  }

  return {
    step,
    /** Changes with each chosen file, so that a step can drop the state of the previous one. */
    fileCount,
    isBusy,
    errorMessage,

    chooseFile: () =>
      advanceStep(() =>
        loadFirstStep().catch((error) => ({
          name: 'start',
          fileErrorMessage: getErrorMessage(error),
        })),
      ),

    reviewFile: (file: PickedSpreadsheet, options: ImportOptions) =>
      advanceStep(() => loadReviewStep(file, options)),

    editColumns: ({ file, options }: StepNamed<'review'>) =>
      setStep({ name: 'columns', file, options }),

    saveEntries: (
      { file, options, plan }: StepNamed<'review'>,
      includedLineNumbers: ReadonlySet<number>,
    ) =>
      advanceStep(async () => {
        abortControllerRef.current = new AbortController();
        const { signal } = abortControllerRef.current;
        const onProgress = (progress: ImportProgress) =>
          setStep({ name: 'saving', file, progress });
        const result = await dispatch(runImport({ plan, includedLineNumbers, signal, onProgress }));
        return { name: 'result', file, options, result, rejectedRows: plan.rejectedRows };
      }),

    cancelSaving: () => abortControllerRef.current?.abort(),
  };
}
