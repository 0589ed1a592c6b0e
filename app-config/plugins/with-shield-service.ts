import type { ConfigPlugin } from 'expo/config-plugins'
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins'

function createNamedElement(name: string) {
  return { $: { 'android:name': name } }
}

const SHIELD_SERVICE = {
  $: {
    'android:name': 'app.daykeel.screentime.ShieldService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse',
  } as const,
  property: [{
    $: {
      'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
      'android:value': 'Shows a pause screen when the user opens an app that they have chosen to limit.',
    },
  }],
}

const BOOT_RECEIVER = {
  '$': { 'android:name': 'app.daykeel.screentime.BootReceiver', 'android:exported': 'false' } as const,
  'intent-filter': [{
    action: ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET']
      .map(name => createNamedElement(`android.intent.action.${name}`)),
  }],
}

// Makes launchable apps and the launcher visible without QUERY_ALL_PACKAGES.
const APP_QUERIES = {
  intent: ['android.intent.category.LAUNCHER', 'android.intent.category.HOME'].map(category => ({
    action: [createNamedElement('android.intent.action.MAIN')],
    category: [createNamedElement(category)],
  })),
}

/** Prebuild can run on a manifest that it has already modified. */
function appendOnce<Element>(elements: Element[] | undefined, element: Element): Element[] {
  return [...(elements ?? []).filter(other => JSON.stringify(other) !== JSON.stringify(element)), element]
}

/** Declares the Android components of modules/screen-time. */
const withShieldService: ConfigPlugin = config => withAndroidManifest(config, (manifestConfig) => {
  const { manifest } = manifestConfig.modResults
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults)
  application.service = appendOnce(application.service, SHIELD_SERVICE)
  application.receiver = appendOnce(application.receiver, BOOT_RECEIVER)
  manifest.queries = appendOnce(manifest.queries, APP_QUERIES)
  return manifestConfig
})

export default withShieldService
