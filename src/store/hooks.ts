import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { LocaleSettings } from '@/domain/preferences/localeSettings';
import type { Preferences } from '@/domain/preferences/preferences';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { createFormatter, type Formatter } from '@/lib/createFormatter';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { getPreferences } from '@/services/preferences.service';

import { useGetLocaleSettingsQuery, useGetTodayDateQuery } from './app.api';
import type { AppDispatch, AppStore, RootState } from './createAppStore';
import { useGetPreferencesQuery } from './preferences.api';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
const useAppStore = useStore.withTypes<AppStore>();

/** For device capabilities that a screen uses directly, such as haptics and the clock. */
export function useAdapters(): PlatformAdapters {
  return useAppStore().context;
}

// The hooks below read their source directly until the query has data, so that no screen needs a
// loading state for them.

export function usePreferences(): Preferences {
  const { context } = useAppStore();
  return useGetPreferencesQuery().data ?? getPreferences(context);
}

export function useLocaleSettings(): LocaleSettings {
  const { locale } = useAdapters();
  return useGetLocaleSettingsQuery().data ?? locale.getSettings();
}

/** The current local date. Renders again at midnight. */
export function useTodayDate(): LocalDate {
  const { clock } = useAdapters();
  const { data } = useGetTodayDateQuery(undefined, { selectFromResult: ({ data }) => ({ data }) });
  return data ?? toLocalDate(clock.getNow());
}

export function useFormatter(): Formatter {
  const localeSettings = useLocaleSettings();
  return useMemo(() => createFormatter(localeSettings), [localeSettings]);
}
