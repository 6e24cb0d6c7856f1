import { useEffect, useEffectEvent } from 'react';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useGetProviderStatusQuery } from '@/store/provider.api';

import { CameraStep } from './components/CameraStep';
import { ProgressStep } from './components/ProgressStep';
import { ReviewStep } from './components/ReviewStep';
import { SelectionStep } from './components/SelectionStep';
import { SourceStep } from './components/SourceStep';
import { useExtraction } from './hooks/useExtraction';
import { useLabPages } from './hooks/useLabPages';

/** Nothing is stored until the review is saved; leaving discards the pages and stops any request. */
export function LabImportScreen({ navigation, route }: ScreenProps<'LabImport'>) {
  const labPages = useLabPages();
  const extraction = useExtraction();
  const { data: providerStatus } = useGetProviderStatusQuery();
  const { pages, selectedPages, original, isCameraOpen } = labPages;
  const { state } = extraction;
  // The review form has its own guard.
  useDiscardGuard(pages.length > 0 && state.status !== 'done');

  const openSource = useEffectEvent(() => labPages.addFrom(route.params.source));
  useEffect(() => void openSource(), []);

  if (isCameraOpen) return <CameraStep labPages={labPages} />;
  if (state.status === 'done') {
    return <ReviewStep report={state.report} pages={selectedPages} original={original} />;
  }
  if (state.status === 'running') {
    return <ProgressStep {...state} pages={selectedPages} onCancel={extraction.cancel} />;
  }
  if (pages.length > 0 && providerStatus) {
    return (
      <SelectionStep labPages={labPages} extraction={extraction} config={providerStatus.config} />
    );
  }
  return (
    <SourceStep labPages={labPages} onEnterByHand={() => navigation.replace('LabReportEditor')} />
  );
}
