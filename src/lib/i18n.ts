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
  resources: {},
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
})

/** Evaluates the texts of one language, which is English unless `languageTag` is Spanish. Call it before any translation. */
export async function setLanguage(languageTag: string) {
  const language = languageTag.split('-')[0] === 'es' ? 'es' : 'en'
  for (const [namespace, texts] of Object.entries(language === 'es' ? es : en))
    i18n.addResourceBundle(language, namespace, texts)
  await i18n.changeLanguage(languageTag)
}
