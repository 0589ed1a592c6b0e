import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from '@/app/app'
import { createActivityAdapters } from '@/platform/adapters/activity-adapters'
import { registerBackgroundTask } from '@/platform/adapters/background-task'
import { createCoreAdapters } from '@/platform/adapters/core-adapters'
import { startCrashReporting } from '@/platform/adapters/crash-reporting'
import { createSocialAdapters } from '@/platform/adapters/social-adapters'
import { runBackgroundTasks } from '@/services/maintenance'
import { getServiceContext } from '@/services/start-up'

const dependencies = { ...createCoreAdapters(), ...createActivityAdapters(), ...createSocialAdapters() }

startCrashReporting()
registerBackgroundTask(async () => runBackgroundTasks(await getServiceContext(dependencies)))
registerRootComponent(() => createElement(App, { dependencies }))
