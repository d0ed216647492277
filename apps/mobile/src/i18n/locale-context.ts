import { createContext, use } from 'react';
import { createLocale, type Locale } from './locale';

export const LocaleContext = createContext(createLocale('en', 'en-US'));

export function useLocale(): Locale {
  return use(LocaleContext);
}
