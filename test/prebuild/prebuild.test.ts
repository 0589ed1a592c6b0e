import { USAGE_DESCRIPTIONS } from '../../app-config/usage-descriptions'
import { runPrebuild } from './run-prebuild'

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const APP_ENTITLEMENTS = 'ios/Daykeel/Daykeel.entitlements'
const APP_INFO = 'ios/Daykeel/Info.plist'
const XCODE_PROJECT = 'ios/Daykeel.xcodeproj/project.pbxproj'

const EXTENSIONS = [
  { name: 'DaykeelActivityMonitor', directory: 'activity-monitor', className: 'DeviceActivityMonitorExtension' },
  { name: 'DaykeelShieldAction', directory: 'shield-action', className: 'ShieldActionExtension' },
  { name: 'DaykeelShieldConfig', directory: 'shield-config', className: 'ShieldConfigurationExtension' },
]

let output: ReturnType<typeof runPrebuild>
beforeAll(() => {
  output = runPrebuild({ EXPO_PUBLIC_PRIVACY_URL: 'https://daykeel.example/privacy' })
})
afterAll(() => output.deleteOutput())

function getEntitlementsPath(targetName: string) {
  return `ios/.targets/${targetName}/generated.entitlements`
}

describe('launch on iOS', () => {
  it('targets iOS 17.4', () => {
    expect(output.readFile('ios/Podfile.properties.json')).toContain('"ios.deploymentTarget": "17.4"')
  })

  it('uses the scene life cycle, which Xcode 27 requires', () => {
    expect(output.readFile(APP_INFO)).toContain('<key>UIApplicationSceneManifest</key>')
  })
})

describe('screen time on iOS', () => {
  it.each(EXTENSIONS)('embeds $name in the app', ({ name }) => {
    expect(output.readFile(XCODE_PROJECT)).toContain(`${name}.appex in Embed Foundation Extensions`)
  })

  it.each(EXTENSIONS)('gives $name its principal class and the shared sources', ({ directory, className }) => {
    expect(output.readFile(`targets/${directory}/Info.plist`)).toContain(`$(PRODUCT_MODULE_NAME).${className}`)
    expect(output.readFile(`targets/${directory}/${className}.swift`)).toContain(`class ${className}`)
    expect(output.readFile(`targets/${directory}/Generated/SharedStorage.swift`)).toContain('"group.app.daykeel"')
  })

  it.each([APP_ENTITLEMENTS, ...EXTENSIONS.map(({ name }) => getEntitlementsPath(name))])('entitles %s', (path) => {
    expect(output.readFile(path)).toContain('<key>com.apple.developer.family-controls</key>')
    expect(output.readFile(path)).toContain('<string>group.app.daykeel</string>')
  })
})

describe('screen time on Android', () => {
  it('declares the special-use service', () => {
    expect(output.readFile(ANDROID_MANIFEST)).toMatch(/<service [^>]*screentime\.ShieldService[^>]*ServiceType="specialUse"/)
  })

  it('restarts the service after a boot', () => {
    expect(output.readFile(ANDROID_MANIFEST)).toMatch(/screentime\.BootReceiver[\s\S]*action\.BOOT_COMPLETED/)
  })

  it.each([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'PACKAGE_USAGE_STATS',
    'RECEIVE_BOOT_COMPLETED',
    'SYSTEM_ALERT_WINDOW',
  ])('requests %s', (permission) => {
    expect(output.readFile(ANDROID_MANIFEST)).toContain(`<uses-permission android:name="android.permission.${permission}"/>`)
  })

  it('sees launchable apps without QUERY_ALL_PACKAGES', () => {
    expect(output.readFile(ANDROID_MANIFEST)).toMatch(/<queries>[\s\S]*category\.LAUNCHER[\s\S]*<\/queries>/)
    expect(output.readFile(ANDROID_MANIFEST)).not.toContain('QUERY_ALL_PACKAGES')
  })
})

describe('health', () => {
  it.each([
    [APP_ENTITLEMENTS, APP_INFO],
    [getEntitlementsPath('DaykeelWatch'), 'targets/watch/Info.plist'],
  ])('enables HealthKit in %s, with both usage descriptions', (entitlementsPath, infoPath) => {
    expect(output.readFile(entitlementsPath)).toContain('<key>com.apple.developer.healthkit</key>')
    expect(output.readFile(infoPath).match(/NSHealth(?:Share|Update)UsageDescription/g)).toHaveLength(2)
  })

  it('gives the Health Connect rationale the address of the privacy policy', () => {
    expect(output.readFile('android/app/src/main/res/values/strings.xml'))
      .toMatch(/name="privacy_url"[^>]*>https:\/\/daykeel\.example\/privacy</)
  })

  it('requests only three Health Connect permissions', () => {
    expect(output.readFile(ANDROID_MANIFEST).match(/(?<=android\.permission\.health\.)\w+/g))
      .toEqual(['READ_ACTIVE_CALORIES_BURNED', 'READ_HEART_RATE', 'WRITE_EXERCISE'])
  })
})

describe('watch', () => {
  it('is embedded in the app, under its bundle ID', () => {
    expect(output.readFile(XCODE_PROJECT)).toContain('DaykeelWatch.app in Embed Watch Content')
    expect(output.readFile(XCODE_PROJECT)).toContain('PRODUCT_BUNDLE_IDENTIFIER = app.daykeel.watchkitapp;')
  })

  it('names the app as its companion', () => {
    expect(output.readFile(XCODE_PROJECT)).toContain('INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.daykeel;')
  })

  it('keeps running during a workout', () => {
    expect(output.readFile('targets/watch/Info.plist')).toContain('<string>workout-processing</string>')
  })

  it('has the audio background mode, which haptics need with the wrist down', () => {
    expect(output.readFile('targets/watch/Info.plist')).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio</)
  })

  it('links the subscriber that activates its session on the phone', () => {
    expect(output.resolveModules('apple')).toContain('"appDelegateSubscribers":["WatchConnectionSubscriber"]')
  })
})

describe('the Live Activity', () => {
  it('is embedded in the app, under its bundle ID', () => {
    expect(output.readFile(XCODE_PROJECT)).toMatch(/ExpoWidgetsTarget\.appex in Embed/)
    expect(output.readFile(XCODE_PROJECT)).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.daykeel\.live-timer/)
  })

  it('is enabled for the app', () => {
    expect(output.readFile(APP_INFO)).toMatch(/NSSupportsLiveActivities<\/key>\s*<true/)
  })

  it('is entitled to the App Group alone', () => {
    expect(output.readFile('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements').match(/(?<=<key>)[^<]+/g))
      .toEqual(['com.apple.security.application-groups'])
  })

  it('declares no home-screen widget', () => {
    expect(output.readFile('ios/ExpoWidgetsTarget/index.swift').match(/\w+\(\)/g)).toEqual(['WidgetLiveActivity()'])
  })
})

describe('permissions', () => {
  function listAndroidPermissions(attributePattern: RegExp) {
    const elements = [...output.readFile(ANDROID_MANIFEST).matchAll(/<uses-permission\S* android:name="([^"]+)"([^>]*)\/>/g)]
    return elements
      .filter(([, , attributes]) => attributePattern.test(attributes!))
      .map(([, name]) => name!.replace('android.permission.', ''))
  }

  it('entitles the iOS app to four capabilities, without remote push', () => {
    expect(output.readFile(APP_ENTITLEMENTS).match(/(?<=<key>)[^<]+/g)).toEqual([
      'com.apple.developer.applesignin',
      'com.apple.developer.family-controls',
      'com.apple.developer.healthkit',
      'com.apple.security.application-groups',
    ])
  })

  it('declares only the processing background mode on iOS', () => {
    expect(output.readFile(APP_INFO)).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/)
  })

  it('has no iOS usage description beyond its own, which replace the defaults of the libraries', () => {
    const entries = [...output.readFile(APP_INFO).matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)]

    expect(Object.fromEntries(entries.map(([, key, text]) => [key, text]))).toEqual({
      ...USAGE_DESCRIPTIONS.en,
      // A build phase of expo-dev-client removes it from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    })
  })

  it('requests READ_CALENDAR', () => {
    expect(output.readFile(ANDROID_MANIFEST)).toContain('<uses-permission android:name="android.permission.READ_CALENDAR"/>')
  })

  it('translates the iOS usage descriptions', () => {
    expect(output.readFile('ios/Daykeel/Supporting/es.lproj/InfoPlist.strings'))
      .toMatch(/NSHealthUpdateUsageDescription"? = "Daykeel guarda los entrenos que terminas\.";/)
  })

  it.each([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'com.google.android.c2dm.permission.RECEIVE',
    'WRITE_CALENDAR',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s from the merged Android manifest', (permission) => {
    expect(listAndroidPermissions(/tools:node="remove"/)).toContain(permission)
  })

  it('requests USE_BIOMETRIC for the journal lock', () => {
    expect(output.readFile(ANDROID_MANIFEST)).toContain('<uses-permission android:name="android.permission.USE_BIOMETRIC"/>')
  })

  it('requests location and the legacy Bluetooth permissions only up to Android 11', () => {
    expect(listAndroidPermissions(/maxSdkVersion="30"/))
      .toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN'])
  })

  it('requests shared storage only up to Android 9', () => {
    expect(listAndroidPermissions(/maxSdkVersion="28"/)).toEqual(['WRITE_EXTERNAL_STORAGE'])
  })
})

describe('the QR scanner on Android', () => {
  it('has no backend for ML Kit’s usage metrics', () => {
    expect(output.readFile(ANDROID_MANIFEST)).toContain('TransportBackendDiscovery" tools:node="remove"')
  })
})

describe('cloud backup', () => {
  const readRules = (path: string) => output.readFile(`android/app/src/main/res/${path}`)

  it.each([
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:fullBackupContent="@xml/backup_rules"',
  ])('sets %s', (attribute) => {
    expect(output.readFile(ANDROID_MANIFEST)).toContain(attribute)
  })

  it.each(['xml/data_extraction_rules.xml', 'xml/backup_rules.xml'])('excludes every storage domain in %s', (path) => {
    const [cloudRules] = readRules(path).split('<device-transfer>')

    expect(cloudRules!.match(/(?<=<exclude domain=")\w+(?=" path="\.")/g))
      .toEqual(['root', 'file', 'database', 'sharedpref', 'external'])
  })

  it('copies files only between devices on Android 9 to 11', () => {
    expect(readRules('xml-v28/backup_rules.xml').match(/<include[^>]*>/g))
      .toEqual(['<include domain="file" path="." requireFlags="deviceToDeviceTransfer" />'])
  })

  it('links the subscriber that excludes the iOS directories', () => {
    expect(output.resolveModules('apple')).toContain('"appDelegateSubscribers":["BackupExclusionSubscriber"]')
  })
})

describe('autolinking', () => {
  it.each([
    { platform: 'apple', expectedNames: ['BleAdvertiser', 'DaykeelScreenTime', 'DaykeelWatchConnection', 'DirectoryBookmark'] },
    { platform: 'android', expectedNames: ['ble-advertiser', 'exact-alarms', 'health-rationale', 'live-timer', 'screen-time'] },
  ] as const)('links the local modules on $platform', ({ platform, expectedNames }) => {
    const modulesJson = output.resolveModules(platform)

    expect(expectedNames.filter(name => !modulesJson.includes(`"${name}"`))).toEqual([])
  })
})
