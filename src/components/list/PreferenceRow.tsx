import type { LucideIcon } from 'lucide-react-native';

import type { Preferences } from '@/domain/preferences/preferences';
import { usePreferences } from '@/store/hooks';

import { usePickers } from '../overlays/usePickers';
import type { ChoiceOption } from '../SegmentedControl';
import { useSavePreferences } from '../useSavePreferences';
import { ListRow } from './ListRow';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  title: string;
  icon?: LucideIcon;
  options: readonly ChoiceOption<Preferences[Name]>[];
}

/** Shows a preference's value, and changes it through a sheet of options. */
export function PreferenceRow<Name extends keyof Preferences>({
  name,
  options,
  ...rowProps
}: PreferenceRowProps<Name>) {
  const value = usePreferences()[name];
  const savePreferences = useSavePreferences();
  const { pickOption } = usePickers();

  async function changeValue() {
    const pickedValue = await pickOption({ title: rowProps.title, options, value });
    if (pickedValue !== undefined) await savePreferences({ [name]: pickedValue });
  }

  const label = options.find((option) => option.value === value)?.label;
  return <ListRow {...rowProps} value={label} onPress={changeValue} />;
}
