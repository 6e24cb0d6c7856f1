import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { createResolver } from '@/components/form/createResolver';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import {
  createProviderFormSchema,
  type ProviderConfig,
  type ProviderFormValues,
} from '@/domain/advisor/providerConfig';
import type { ProviderId } from '@/domain/advisor/providers';
import { toErrorDescription } from '@/store/errors';
import {
  useListModelsMutation,
  useSaveProviderMutation,
  useTestProviderMutation,
} from '@/store/provider.api';

import { useRunWithConsent } from './useRunWithConsent';

type FormAction = 'save' | 'test' | 'listModels';

interface FormResult {
  tone: 'accent' | 'danger';
  message: string;
}

/** Test and the model list save the form first, since consent is for the saved destination. */
export function useProviderForm(
  providerId: ProviderId,
  savedConfig: ProviderConfig | undefined,
  onSaved: () => void,
) {
  const form = useForm<ProviderFormValues>({
    resolver: createResolver(createProviderFormSchema(providerId, savedConfig)),
    defaultValues: {
      address: savedConfig?.baseUrl ?? '',
      apiKey: '',
      model: savedConfig?.model ?? '',
    },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { requireAccess } = useFeatureAccess();
  const runWithConsent = useRunWithConsent({ type: 'setup' });
  const [saveProvider] = useSaveProviderMutation();
  const [testProvider] = useTestProviderMutation();
  const [listModels, { data: models }] = useListModelsMutation();
  const [runningAction, setRunningAction] = useState<FormAction | null>(null);
  const [result, setResult] = useState<FormResult | null>(null);

  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function performAction(action: FormAction, values: ProviderFormValues) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { baseUrl, hostname, model } = await saveProvider({ providerId, values }).unwrap();
    form.reset({ address: baseUrl, apiKey: '', model });
    switch (action) {
      case 'save':
        allowLeaving();
        return onSaved();
      case 'listModels':
        return runWithConsent(() => listModels(signal).unwrap());
      case 'test':
        return runWithConsent(async () => {
          await testProvider(signal).unwrap();
          setResult({ tone: 'accent', message: `Connected. ${model} answered from ${hostname}.` });
        });
    }
  }

  function submit(action: FormAction) {
    return form.handleSubmit(async (values) => {
      if (!requireAccess('advisor')) return;
      if (action !== 'listModels' && values.model === '') {
        const message = 'Enter a model name, or tap Find models.';
        return form.setError('model', { message }, { shouldFocus: true });
      }
      setResult(null);
      setRunningAction(action);
      await performAction(action, values).catch((error: unknown) => {
        const { code, userMessage } = toErrorDescription(error);
        if (code !== 'cancelled') setResult({ tone: 'danger', message: userMessage });
      });
      setRunningAction(null);
    })();
  }

  const cancelRequest = () => controllerRef.current?.abort();
  return { form, models, result, runningAction, submit, cancelRequest, allowLeaving };
}
