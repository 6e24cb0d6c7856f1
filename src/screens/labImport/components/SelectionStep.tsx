import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { Text } from '@/components/Text';
import type { ProviderConfig } from '@/domain/advisor/providerConfig';
import { isSettingsFailure } from '@/domain/advisor/providerFailure';
import { MAX_PDF_PAGES } from '@/domain/limits';
import { Page } from '@/layouts/Page.layout';
import { formatCount } from '@/lib/formatText';
import { toErrorDescription } from '@/store/errors';

import type { Extraction, ExtractionState } from '../hooks/useExtraction';
import type { LabPages } from '../hooks/useLabPages';
import { PageConsentSheet } from '../PageConsent.sheet';
import { PageTile } from './PageTile';
import { SourceErrorNotice } from './SourceErrorNotice';

function ExtractionNotice({
  state,
  onOpenSettings,
}: {
  state: ExtractionState;
  onOpenSettings: () => void;
}) {
  if (state.status === 'noResults') {
    return (
      <Notice
        tone="warning"
        title="No results found"
        message="The model saw no lab results on these pages. Check that they are sharp and upright, or enter the results by hand."
      />
    );
  }
  if (state.status !== 'failed') return null;
  const { code, userMessage } = toErrorDescription(state.error);
  const needsSettings = isSettingsFailure(code) || code === 'extractionUnreadable';
  return (
    <Notice
      tone="danger"
      title="The pages could not be read"
      message={userMessage}
      action={
        needsSettings ? { label: 'Open provider settings', onPress: onOpenSettings } : undefined
      }
    />
  );
}

interface SelectionStepProps {
  labPages: LabPages;
  extraction: Extraction;
  /** Null while no provider is set up. */
  config: ProviderConfig | null;
}

export function SelectionStep({ labPages, extraction, config }: SelectionStepProps) {
  const { pages, selectedPages, remainingCount, document, isPicking, addFrom, togglePage } =
    labPages;
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const openProviderSettings = () => navigation.navigate('ProviderSettings');
  const pageCount = selectedPages.length;
  const isBlocked = pageCount === 0 || isPicking;

  function requestConsent() {
    if (!config) return openProviderSettings();
    const destination = { providerId: config.providerId, hostname: config.hostname };
    void openSheet(
      <PageConsentSheet
        destination={destination}
        pageCount={pageCount}
        onAllow={() => extraction.start(destination)}
      />,
    );
  }

  const header = (
    <View className="gap-3 p-1.5">
      <ExtractionNotice state={extraction.state} onOpenSettings={openProviderSettings} />
      {config === null && (
        <Notice message="Reading a report needs an AI provider of your own. Without one, you can type the results beside the pages." />
      )}
      <Text variant="secondary" className="px-2">
        Tap a page to leave it out.
        {remainingCount === 0 && ` At most ${MAX_PDF_PAGES} can be selected.`}
      </Text>
    </View>
  );
  const addButtonProps = {
    variant: 'secondary',
    size: 'small',
    className: 'grow',
    isDisabled: isPicking || remainingCount === 0,
  } as const;
  const addButtons = (
    <View className="gap-3 p-1.5">
      <SourceErrorNotice error={labPages.error} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          {...addButtonProps}
          icon={Camera}
          label="Take more"
          onPress={() => addFrom('camera')}
        />
        <Button
          {...addButtonProps}
          icon={Images}
          label="Add photos"
          onPress={() => addFrom('library')}
        />
      </View>
    </View>
  );

  return (
    <Page
      title="Choose pages"
      subtitle={`${pageCount} of ${pages.length} selected`}
      isScrollable={false}
      footer={
        <>
          <Button
            label={
              config === null ? 'Set up an AI provider' : `Read ${formatCount(pageCount, 'page')}`
            }
            isDisabled={isBlocked}
            onPress={requestConsent}
          />
          <Button
            label="Enter by hand"
            variant="text"
            size="small"
            isDisabled={isBlocked}
            onPress={extraction.skip}
          />
        </>
      }
    >
      <FlatList
        data={pages}
        numColumns={2}
        // Each visible tile renders a page, so few are mounted ahead.
        initialNumToRender={3}
        windowSize={3}
        contentContainerStyle={{ padding: 10 }}
        ListHeaderComponent={header}
        ListFooterComponent={document ? null : addButtons}
        renderItem={({ item: page, index }) => {
          const isSelected = selectedPages.includes(page);
          return (
            <PageTile
              page={page}
              pageNumber={index + 1}
              isSelected={isSelected}
              isDisabled={!isSelected && remainingCount === 0}
              onToggle={() => togglePage(page)}
            />
          );
        }}
      />
    </Page>
  );
}
