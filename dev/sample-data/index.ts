import type { ServiceContext } from '@/services/dependencies'
import { runMaintenanceTasks } from '@/services/maintenance'
import { loadGymSamples } from './gym'

export async function loadSampleData(context: ServiceContext) {
  await loadGymSamples(context)
  await runMaintenanceTasks(context)
}
