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
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
})

/** The Spanish texts are evaluated only for a Spanish `languageTag`. Every other language falls back to English. */
export async function setLanguage(languageTag: string) {
  if (languageTag.split('-')[0] === 'es') {
    for (const [namespace, texts] of Object.entries(es))
      i18n.addResourceBundle('es', namespace, texts)
  }
  await i18n.changeLanguage(languageTag)
}
