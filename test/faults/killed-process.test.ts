import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openBetterSqliteDriver } from '@test/support/better-sqlite-driver'
import { findLastWorkout } from '@/db/gym/history'
import { findActiveWorkout } from '@/db/gym/workouts'
import { openDatabase } from '@/db/open-database'
import { isSetDone, listSets } from '@/domain/gym/workout'

const databaseDirectory = mkdtempSync(join(tmpdir(), 'daykeel-kill-'))
afterAll(() => rmSync(databaseDirectory, { recursive: true }))

describe('a process killed inside a transaction', () => {
  it.each(['finish', 'restore'])('keeps the ticked sets and no part of the %s', async (scenario) => {
    const databasePath = join(databaseDirectory, `${scenario}.db`)

    const { signal } = spawnSync('node', ['--require', 'tsx/cjs', 'test/faults/killed-process.ts', scenario, databasePath])

    const database = await openDatabase(await openBetterSqliteDriver(databasePath))
    expect(signal).toBe('SIGKILL')
    expect(listSets((await findActiveWorkout(database))!).map(isSetDone)).toEqual([true, true, false])
    expect(await findLastWorkout(database)).toBeNull()
  })
})
