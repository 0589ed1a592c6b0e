import type { ServiceContext } from '@/services/dependencies'
import { FIRST_STEPS } from '@/domain/dashboard/layout'
import { runMaintenanceTasks } from '@/services/maintenance'
import { loadAgendaSamples } from './agenda'
import { loadAlbumsSamples } from './albums'
import { loadCardioSamples } from './cardio'
import { loadFocusSamples } from './focus'
import { loadGoalsSamples } from './goals'
import { loadGymSamples } from './gym'
import { loadHabitsSamples } from './habits'
import { loadImportSamples } from './import'
import { loadJournalSamples } from './journal'
import { loadMeasurementsSamples } from './measurements'
import { loadNotesSamples } from './notes'
import { loadSchoolSamples, loadTermSamples } from './school'
import { loadShoppingSamples } from './shopping'
import { loadStudySamples } from './study'
import { loadTasksSamples } from './tasks'
import { loadTripsSamples } from './trips'

export async function loadSampleData(context: ServiceContext) {
  await loadGymSamples(context)
  await loadMeasurementsSamples(context)
  await loadCardioSamples(context)
  await loadImportSamples(context)
  await loadFocusSamples(context)
  await loadHabitsSamples(context)
  await loadGoalsSamples(context)
  await loadJournalSamples(context)
  await loadSchoolSamples(context)
  await loadStudySamples(context)
  await loadTermSamples(context)
  await loadAgendaSamples(context)
  await loadTasksSamples(context)
  await loadShoppingSamples(context)
  await loadNotesSamples(context)
  await loadAlbumsSamples(context)
  await loadTripsSamples(context)
  context.settingsStore.setState({ firstSteps: [...FIRST_STEPS] })
  await runMaintenanceTasks(context)
}
