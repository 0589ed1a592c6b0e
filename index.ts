import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from '@/app/app'
import { registerBackgroundTask } from '@/platform/adapters/background-task'
import { createCoreAdapters } from '@/platform/adapters/core-adapters'
import { runMaintenanceTasks } from '@/services/maintenance'
import { getServiceContext } from '@/services/start-up'

const dependencies = createCoreAdapters()

registerBackgroundTask(async () => runMaintenanceTasks(await getServiceContext(dependencies)))
registerRootComponent(() => createElement(App, { dependencies }))
