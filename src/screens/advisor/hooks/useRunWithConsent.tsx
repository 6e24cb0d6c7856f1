import { useOpenSheet } from '@/components/overlays/SheetHost';
import { toErrorDescription } from '@/store/errors';
import { useAppDispatch } from '@/store/hooks';
import { providerApi } from '@/store/provider.api';

import { ConsentSheet, type ConsentPurpose } from '../Consent.sheet';

/**
 * Runs a request. When the service refuses it for lack of consent, opens the consent sheet and runs
 * it again after Allow. Resolves to undefined after Cancel, and rejects with any other error.
 */
export function useRunWithConsent(purpose: ConsentPurpose) {
  const openSheet = useOpenSheet();
  const dispatch = useAppDispatch();

  async function requestConsent(): Promise<boolean> {
    const { config, consent } = await dispatch(
      providerApi.endpoints.getProviderStatus.initiate(undefined, { subscribe: false }),
    ).unwrap();
    if (!config) return false;
    return new Promise((resolve) => {
      void openSheet(
        <ConsentSheet
          destination={config}
          purpose={purpose}
          initialCategories={consent?.categories}
          onAllow={() => resolve(true)}
        />,
      ).then(() => resolve(false));
    });
  }

  return async <Result,>(request: () => Promise<Result>): Promise<Result | undefined> => {
    try {
      return await request();
    } catch (error) {
      if (toErrorDescription(error).code !== 'consentRequired') throw error;
      return (await requestConsent()) ? request() : undefined;
    }
  };
}
