import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from '@/app/app'
import { createActivityAdapters } from '@/platform/adapters/activity-adapters'
import { registerBackgroundTask } from '@/platform/adapters/background-task'
import { createCoreAdapters } from '@/platform/adapters/core-adapters'
import { startCrashReporting } from '@/platform/adapters/crash-reporting'
import { registerDonePressTask } from '@/platform/adapters/notification-responses'
import { createSocialAdapters } from '@/platform/adapters/social-adapters'
import { reloadOnTimeZoneChange } from '@/platform/adapters/time-zone-reload'
import { runBackgroundTasks } from '@/services/maintenance'
import { handleDonePress } from '@/services/reminders/done-press'
import { getServiceContext } from '@/services/start-up'

const dependencies = { ...createCoreAdapters(), ...createActivityAdapters(), ...createSocialAdapters() }

startCrashReporting()
reloadOnTimeZoneChange()
registerBackgroundTask(async () => runBackgroundTasks(await getServiceContext(dependencies)))
registerDonePressTask(async press => handleDonePress(await getServiceContext(dependencies), press))
registerRootComponent(() => createElement(App, { dependencies }))
