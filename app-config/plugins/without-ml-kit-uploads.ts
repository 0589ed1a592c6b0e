import type { ConfigPlugin } from 'expo/config-plugins'
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins'

// ML Kit, which reads QR codes on Android, finds the backend for its usage metrics through this service.
const BACKEND_DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'

const withoutMlKitUploads: ConfigPlugin = config => withAndroidManifest(config, (manifestConfig) => {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
  application.service = [
    ...(application.service ?? []).filter(service => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE),
    { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
  ]
  return manifestConfig
})

export default withoutMlKitUploads
