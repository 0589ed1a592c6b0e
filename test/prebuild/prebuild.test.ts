import { runPrebuild } from './run-prebuild'

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const APP_ENTITLEMENTS = 'ios/Daykeel/Daykeel.entitlements'
const XCODE_PROJECT = 'ios/Daykeel.xcodeproj/project.pbxproj'

const EXTENSIONS = [
  { name: 'DaykeelActivityMonitor', directory: 'activity-monitor', className: 'DeviceActivityMonitorExtension' },
  { name: 'DaykeelShieldAction', directory: 'shield-action', className: 'ShieldActionExtension' },
  { name: 'DaykeelShieldConfig', directory: 'shield-config', className: 'ShieldConfigurationExtension' },
]

let output: ReturnType<typeof runPrebuild>
beforeAll(() => {
  output = runPrebuild()
})
afterAll(() => output.deleteOutput())

function getEntitlementsPath(targetName: string) {
  return `ios/.targets/${targetName}/generated.entitlements`
}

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
    [APP_ENTITLEMENTS, 'ios/Daykeel/Info.plist'],
    [getEntitlementsPath('DaykeelWatch'), 'targets/watch/Info.plist'],
  ])('enables HealthKit in %s, with both usage descriptions', (entitlementsPath, infoPath) => {
    expect(output.readFile(entitlementsPath)).toContain('<key>com.apple.developer.healthkit</key>')
    expect(output.readFile(infoPath).match(/NSHealth(?:Share|Update)UsageDescription/g)).toHaveLength(2)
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
})

describe('autolinking', () => {
  it.each([
    { platform: 'apple', expectedNames: ['DaykeelScreenTime', 'DaykeelWatchConnection'] },
    { platform: 'android', expectedNames: ['app.daykeel.screentime.ScreenTimeModule', 'health-rationale'] },
  ] as const)('links the local modules on $platform', ({ platform, expectedNames }) => {
    const modulesJson = output.resolveModules(platform)

    expect(expectedNames.filter(name => !modulesJson.includes(`"${name}"`))).toEqual([])
  })
})
