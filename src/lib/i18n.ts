import { createInstance } from 'i18next'
import { en } from '@/locales/en'
import { es } from '@/locales/es'
import 'intl-pluralrules'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    fallbackNS: 'common'
    resources: typeof en
  }
}

export const i18n = createInstance()

// `fallbackNS` lets `useTranslation('gym')` also resolve the keys of common.json.
void i18n.init({
  resources: { en, es },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
})
