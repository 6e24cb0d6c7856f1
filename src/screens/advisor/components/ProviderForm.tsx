import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { DISCARD_CONFIRMATION, useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import { hasApiKeyFor, type ProviderConfig } from '@/domain/advisor/providerConfig';
import { PROVIDERS, type ProviderId } from '@/domain/advisor/providers';
import { Page } from '@/layouts/Page.layout';
import { useRemoveProviderMutation } from '@/store/provider.api';

import { useProviderForm } from '../hooks/useProviderForm';
import { ModelSuggestions } from './ModelSuggestions';

const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

const ADDRESS_HINTS = {
  local:
    'Your computer’s address, with the server set to accept network connections. “localhost” means this phone.',
  custom: 'The address that comes before /chat/completions.',
};

interface ProviderFormProps {
  providerId: ProviderId;
  savedConfig: ProviderConfig | undefined;
  onChangeProvider: () => void;
}

export function ProviderForm({ providerId, savedConfig, onChangeProvider }: ProviderFormProps) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { showToast, showError } = useToasts();
  const [removeProvider] = useRemoveProviderMutation();
  const provider = PROVIDERS[providerId];
  const isHosted = provider.kind === 'hosted';

  const { form, models, result, runningAction, submit, cancelRequest, allowLeaving } =
    useProviderForm(providerId, savedConfig, () => {
      showToast({ message: `${provider.label} saved` });
      navigation.goBack();
    });
  const { control, formState, setValue } = form;
  const [address, model] = useWatch({ control, name: ['address', 'model'] });
  const hasStoredKey = hasApiKeyFor(savedConfig, address);

  async function changeProvider() {
    if (!formState.isDirty || (await confirm(DISCARD_CONFIRMATION))) onChangeProvider();
  }

  async function remove() {
    const isConfirmed = await confirm({
      title: `Remove ${provider.label}?`,
      message: 'Its key and settings are deleted from this phone. Conversations and memory stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await removeProvider(providerId);
    if (error) return showError(error);
    allowLeaving();
    onChangeProvider();
  }

  const footer = (
    <>
      {result?.tone === 'danger' && <Notice {...result} />}
      {result?.tone === 'accent' && !formState.isDirty && <Notice {...result} icon={CircleCheck} />}
      <View className="flex-row gap-3">
        <Button
          label="Test"
          variant="secondary"
          className="flex-1"
          isLoading={runningAction === 'test'}
          isDisabled={runningAction !== null}
          onPress={() => submit('test')}
        />
        {runningAction === 'test' || runningAction === 'listModels' ? (
          <Button label="Stop" className="flex-1" onPress={cancelRequest} />
        ) : (
          <Button
            label="Save"
            className="flex-1"
            isDisabled={runningAction !== null}
            onPress={() => submit('save')}
          />
        )}
      </View>
    </>
  );

  return (
    <Page title="AI provider" footer={footer}>
      <ListSection>
        <ListRow
          icon={isHosted ? Cloud : Server}
          title={provider.label}
          description={isHosted ? new URL(provider.baseUrl).hostname : undefined}
          value="Change"
          onPress={changeProvider}
        />
      </ListSection>
      {!isHosted && (
        <FormTextField
          {...LITERAL_INPUT}
          control={control}
          name="address"
          label="Server address"
          keyboardType="url"
          placeholder={provider.exampleUrl}
          hint={ADDRESS_HINTS[provider.kind]}
        />
      )}
      <FormTextField
        {...LITERAL_INPUT}
        control={control}
        name="apiKey"
        label={isHosted ? 'API key' : 'API key (optional)'}
        secureTextEntry
        placeholder={hasStoredKey ? 'Key saved' : undefined}
        hint="Kept in this phone’s keychain, and sent to this address only."
      />
      <FormTextField {...LITERAL_INPUT} control={control} name="model" label="Model" />
      {models && (
        <ModelSuggestions
          models={models}
          typedName={model}
          onSelect={(name) => setValue('model', name, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <Button
        label="Find models"
        variant="secondary"
        icon={Search}
        isLoading={runningAction === 'listModels'}
        isDisabled={runningAction !== null}
        onPress={() => submit('listModels')}
      />
      {savedConfig && <Button label="Remove provider" variant="dangerText" onPress={remove} />}
    </Page>
  );
}
