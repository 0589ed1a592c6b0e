import type { ConfigPlugin } from 'expo/config-plugins'
import { AndroidConfig, withStringsXml } from 'expo/config-plugins'

const URL_BY_RESOURCE_NAME = {
  privacy_url: process.env.EXPO_PUBLIC_PRIVACY_URL,
  terms_url: process.env.EXPO_PUBLIC_TERMS_URL,
  support_url: process.env.EXPO_PUBLIC_SUPPORT_URL,
}

/** Gives modules/health-rationale, which runs without JavaScript, the addresses of its links. */
export const withLegalUrls: ConfigPlugin = config => withStringsXml(config, (modConfig) => {
  const items = Object.entries(URL_BY_RESOURCE_NAME).flatMap(([name, value]) =>
    value ? [AndroidConfig.Resources.buildResourceItem({ name, value, translatable: false })] : [])
  modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults)
  return modConfig
})
