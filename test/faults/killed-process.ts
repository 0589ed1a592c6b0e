// Runs the scenario argv[2] on the database file argv[3], and ends by sending itself SIGKILL inside a transaction.
import type { TestContext } from '@test/support/test-context'
import { loadSampleData } from '@dev/sample-data'
import { exportDocument } from '@test/support/backup'
import { openBetterSqliteDriver } from '@test/support/better-sqlite-driver'
import { seedActiveWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { listSets } from '@/domain/gym/workout'
import { finishWorkout } from '@/services/gym/finish-workout'
import { completeSet } from '@/services/gym/sets'
import { restoreBackup } from '@/services/settings/restore-backup'
import { stageBackup } from '@/services/settings/stage-backup'

const [scenario, databasePath = ''] = process.argv.slice(2)
let shouldKillProcess = false

async function openKillableDriver() {
  const driver = await openBetterSqliteDriver(databasePath)
  // A small cache spills uncommitted pages to the file, as a large transaction does.
  await driver.executeScript('PRAGMA cache_size = 1')
  return {
    ...driver,
    executeScript(sql: string) {
      if (shouldKillProcess && sql === 'COMMIT')
        process.kill(process.pid, 'SIGKILL')
      return driver.executeScript(sql)
    },
  }
}

async function stageSampleBackup(context: TestContext) {
  const sourceContext = await createTestContext()
  await loadSampleData(sourceContext)
  return stageBackup(context, await exportDocument(sourceContext))
}

async function runScenario() {
  const context = await createTestContext({ openSqlDriver: openKillableDriver })
  const workout = await seedActiveWorkout(context)
  for (const set of listSets(workout).slice(0, 2))
    await completeSet(context, { workoutId: workout.id, setId: set.id })
  const backup = scenario === 'restore' ? await stageSampleBackup(context) : null

  shouldKillProcess = true
  await (backup ? restoreBackup(context, backup) : finishWorkout(context, { workoutId: workout.id }))
}

void runScenario()
