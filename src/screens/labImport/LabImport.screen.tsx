import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useGetProviderStatusQuery } from '@/store/provider.api';

import { CameraStep } from './components/CameraStep';
import { DateChoiceStep } from './components/DateChoiceStep';
import { ProgressStep } from './components/ProgressStep';
import { ReviewStep } from './components/ReviewStep';
import { SelectionStep } from './components/SelectionStep';
import { SourceStep } from './components/SourceStep';
import { useExtraction } from './hooks/useExtraction';
import { useLabPages } from './hooks/useLabPages';

/** Nothing is stored until the review is saved; leaving discards the pages and stops any request. */
export function LabImportScreen({ navigation, route }: ScreenProps<'LabImport'>) {
  const labPages = useLabPages();
  const { pages, selectedPages, document, isCameraOpen } = labPages;
  const extraction = useExtraction(selectedPages);
  const { state } = extraction;
  const { data: providerStatus } = useGetProviderStatusQuery();
  const hasPages = pages.length > 0;
  const isBackToSelection = hasPages && (isCameraOpen || state.status === 'multipleDates');
  usePreventRemove(isBackToSelection, isCameraOpen ? labPages.closeCamera : extraction.cancel);
  // The review form has its own guard.
  useDiscardGuard(hasPages && !isBackToSelection && state.status !== 'done');

  const openSource = useEffectEvent(() => labPages.addFrom(route.params.source));
  useEffect(() => void openSource(), []);

  if (isCameraOpen) return <CameraStep labPages={labPages} />;
  if (state.status === 'done') {
    return <ReviewStep report={state.report} pages={state.pages} document={document} />;
  }
  if (state.status === 'multipleDates') {
    return (
      <DateChoiceStep
        groups={state.groups}
        pages={selectedPages}
        onChoose={extraction.reviewPages}
      />
    );
  }
  if (state.status === 'running') {
    return <ProgressStep {...state} pages={selectedPages} onCancel={extraction.cancel} />;
  }
  if (hasPages && providerStatus) {
    return (
      <SelectionStep labPages={labPages} extraction={extraction} config={providerStatus.config} />
    );
  }
  return (
    <SourceStep labPages={labPages} onEnterByHand={() => navigation.replace('LabReportEditor')} />
  );
}
