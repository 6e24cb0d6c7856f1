export const PROVIDER_IDS = [
  'anthropic',
  'gemini',
  'mistral',
  'openAi',
  'openRouter',
  'lmStudio',
  'ollama',
  'custom',
] as const;
export type ProviderId = (typeof PROVIDER_IDS)[number];

type ProviderDefinition = { label: string } & (
  { kind: 'hosted'; baseUrl: string } | { kind: 'local' | 'custom'; exampleUrl: string }
);

/** Labels and addresses, alphabetical within each kind. None is a default. */
export const PROVIDERS: Record<ProviderId, ProviderDefinition> = {
  anthropic: { kind: 'hosted', label: 'Anthropic', baseUrl: 'https://api.anthropic.com/v1' },
  gemini: {
    kind: 'hosted',
    label: 'Google Gemini',
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta/openai',
  },
  mistral: { kind: 'hosted', label: 'Mistral', baseUrl: 'https://api.mistral.ai/v1' },
  openAi: { kind: 'hosted', label: 'OpenAI', baseUrl: 'https://api.openai.com/v1' },
  openRouter: { kind: 'hosted', label: 'OpenRouter', baseUrl: 'https://openrouter.ai/api/v1' },
  lmStudio: { kind: 'local', label: 'LM Studio', exampleUrl: 'http://192.168.1.20:1234' },
  ollama: { kind: 'local', label: 'Ollama', exampleUrl: 'http://192.168.1.20:11434' },
  custom: { kind: 'custom', label: 'Custom server', exampleUrl: 'https://example.com/v1' },
};
