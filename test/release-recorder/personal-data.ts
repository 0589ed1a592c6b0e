import type { TestContext } from '@test/support/test-context'
import { loadSampleData } from '@dev/sample-data'
import { loadWorkout } from '@test/support/gym'
import { listRoutines } from '@/db/gym/routines'
import { upsertPendingSettings } from '@/db/settings/pending-restore'
import { upsertReceipt } from '@/db/watch/receipts'
import { MS_PER_MINUTE } from '@/domain/date'
import { isWorkingSet, listSets } from '@/domain/gym/workout'
import { listCalendarChoices, setCalendarShown } from '@/services/agenda/device-calendars'
import { completeSet } from '@/services/gym/sets'
import { startWorkout } from '@/services/gym/start-workout'
import { loadHabitStatuses } from '@/services/habits/habit-status'
import { enableAutomaticBackup } from '@/services/settings/automatic-backup'

/** "Push day", started 20 minutes ago, with two bench press sets of 100 kg × 5 ticked. */
async function seedWorkoutInProgress(context: TestContext) {
  const routine = (await listRoutines(context.database)).find(({ name }) => name === 'Push day')!
  context.clock.advanceBy(-20 * MS_PER_MINUTE)
  const workoutId = await startWorkout(context, { kind: 'routine', routineId: routine.id })
  for (const set of listSets(await loadWorkout(context, workoutId)).filter(isWorkingSet).slice(0, 2))
    await completeSet(context, { workoutId, setId: set.id, values: { weightKg: 100, reps: 5 } })
  context.clock.resetOffset()
}

export async function seedPersonalData(context: TestContext) {
  context.settingsStore.setState({ isOnboardingComplete: true, greeting: 'Hi, Ana', missingPlateWeights: [1.25] })
  await loadSampleData(context)
  await seedWorkoutInProgress(context)
  // Writes habit_checkpoints.
  await loadHabitStatuses(context)
  context.deviceCalendars.setPermissionStatus('granted')
  await setCalendarShown(context, { ...(await listCalendarChoices(context))[0]!, isShown: true })
  await enableAutomaticBackup(context)
  await upsertReceipt(context.database, context.generateId())
  await upsertPendingSettings(context.database, context.settingsStore.getState())
}
