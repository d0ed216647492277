import { useResident } from '@casita/client';
import { DEFAULT_DISPLAY_PREFERENCES, type DisplayPreferences } from '@casita/contracts';
import { useStore } from 'zustand';
import { useSession } from '../session/session-context';

export function useDisplayPreferences(): DisplayPreferences {
  const { locale, theme, tempUnit } = useResident().data ?? DEFAULT_DISPLAY_PREFERENCES;
  const unsyncedChanges = useStore(useSession().preferences.unsyncedStore);
  return { locale, theme, tempUnit, ...unsyncedChanges };
}
