import type { TestContext } from '@test/support/test-context'
import { createDocument } from '@dev/fakes/fake-documents'
import { seedGoal } from '@test/support/goals'
import { seedHabit } from '@test/support/habits'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { MS_PER_HOUR } from '@/domain/date'
import { enableAutomaticBackup, runAutomaticBackup } from './automatic-backup'
import { stageBackup } from './stage-backup'

const MS_PER_DAY = 24 * MS_PER_HOUR

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
  await seedHabit(context)
  await enableAutomaticBackup(context)
})

const listBackupDates = () => [...context.externalDirectories.bytesByFileName.keys()].map(name => name.slice(15, 25))

async function changeDataAndBackUp(delayMs = MS_PER_DAY) {
  context.clock.advanceBy(delayMs)
  await seedGoal(context)
  await runAutomaticBackup(context)
}

describe('runAutomaticBackup', () => {
  it('writes an archive that a restore accepts', async () => {
    const [bytes] = context.externalDirectories.bytesByFileName.values()

    expect((await stageBackup(context, createDocument('backup.zip', bytes!))).rowCounts.habits).toBe(1)
  })

  it('writes at most one archive a day', async () => {
    await changeDataAndBackUp(2 * MS_PER_HOUR)

    expect(listBackupDates()).toEqual(['2027-01-13'])
  })

  it('writes none for unchanged data', async () => {
    context.clock.advanceBy(MS_PER_DAY)
    await runAutomaticBackup(context)

    expect(listBackupDates()).toEqual(['2027-01-13'])
  })

  it('keeps its last five archives and every other file', async () => {
    context.externalDirectories.bytesByFileName.set('daykeel-backup-2020-01-01.zip', new Uint8Array())

    for (let dayCount = 0; dayCount < 5; dayCount++)
      await changeDataAndBackUp()

    expect(listBackupDates()).toEqual(['2020-01-01', '2027-01-14', '2027-01-15', '2027-01-16', '2027-01-17', '2027-01-18'])
  })

  it('continues after a clock that was a year ahead is corrected', async () => {
    await changeDataAndBackUp(365 * MS_PER_DAY)
    await changeDataAndBackUp(-364 * MS_PER_DAY)

    expect(listBackupDates().at(-1)).toBe('2027-01-14')
  })

  it('includes a write that commits while it reads the tables', async () => {
    const { writeFile } = context.fileStore
    jest.spyOn(context.fileStore, 'writeFile').mockImplementationOnce(async (path, bytes) => {
      await seedHabit(context, { name: 'Run' })
      await writeFile(path, bytes)
    })

    await changeDataAndBackUp()

    const bytes = [...context.externalDirectories.bytesByFileName.values()].at(-1)!
    expect((await stageBackup(context, createDocument('backup.zip', bytes))).rowCounts.habits).toBe(2)
  })
})

describe('a damaged copy', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    context.externalDirectories.faults.truncatesCopies = true
    await changeDataAndBackUp()
  })

  it('is deleted', () => {
    expect(listBackupDates()).toEqual(['2027-01-13'])
  })

  it('does not count as a backup', () => {
    expect(context.settingsStore.getState().lastExportAt).toBe(TEST_NOW)
  })

  it('is recorded as a failure', () => {
    expect(context.automaticBackupStore.getState().failure).toBe('failed')
  })
})
