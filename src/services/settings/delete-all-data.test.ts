import type { TestContext } from '@test/support/test-context'
import { createPopulatedContext, readSnapshot } from '@test/support/backup'
import { createReleaseEnvironment, openReleaseFixture } from '@test/support/release-fixture'
import { createTestContext, openTestContext } from '@test/support/test-context'
import { deleteAllData } from './delete-all-data'

async function readStoredData(context: TestContext) {
  return { ...await readSnapshot(context), files: context.fileStore.listAllFiles(), settings: context.settingsStore.getState() }
}

let freshInstallData: unknown
beforeAll(async () => {
  freshInstallData = await readStoredData(await createTestContext())
})

it('leaves the tables, files and settings of a fresh install', async () => {
  const context = await createPopulatedContext()

  await deleteAllData(context)

  expect(await readStoredData(context)).toEqual(freshInstallData)
})

it('leaves no notification', async () => {
  const context = await createPopulatedContext()
  expect(await context.notifications.listPendingNotifications()).not.toEqual([])

  await deleteAllData(context)

  expect(await context.notifications.listPendingNotifications()).toEqual([])
})

describe('a deletion whose process is killed', () => {
  /** Stops a signed-in user's deletion for good before the first statement that starts with `sqlPrefix`, and launches again. */
  async function relaunchAfterKill(sqlPrefix: string): Promise<TestContext> {
    const environment = await createReleaseEnvironment('1.0.0')
    const driver = await environment.openSqlDriver()
    const context = await createTestContext({ ...environment, openSqlDriver: async () => driver })
    const { executeScript } = driver
    await new Promise((resolve) => {
      driver.executeScript = sql => sql.startsWith(sqlPrefix) ? new Promise(() => resolve(driver.close())) : executeScript(sql)
      void deleteAllData(context)
    })
    return createTestContext(environment)
  }

  it.each(['BEGIN', 'DROP TABLE', 'PRAGMA user_version', 'PRAGMA foreign_keys = ON', 'VACUUM'])(
    'before %s is finished by the next launch',
    async (sqlPrefix) => {
      expect(await readStoredData(await relaunchAfterKill(sqlPrefix))).toEqual(freshInstallData)
    },
  )

  it('keeps only the token and the ID of the account to delete', async () => {
    const { secureStore } = await relaunchAfterKill('DROP TABLE')

    expect(secureStore.listKeys()).toEqual(['pending-deletion-token', 'undeleted-account'])
  })
})

describe('a deletion that fails', () => {
  it('after the records are deleted is finished by the next launch', async () => {
    const context = await openReleaseFixture('1.0.0')
    jest.spyOn(context.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EIO'))
    await expect(deleteAllData(context)).rejects.toThrow('EIO')

    const relaunchedContext = await openTestContext({ ...context.dependencies })

    expect(await readStoredData(relaunchedContext)).toEqual(freshInstallData)
  })

  it('before the records are deleted is not repeated by the next launch', async () => {
    const context = await openReleaseFixture('1.0.0')
    const expectedData = await readStoredData(context)
    jest.spyOn(context.secureStore, 'setItem').mockRejectedValueOnce(new Error('Keychain is locked'))
    await expect(deleteAllData(context)).rejects.toThrow('Keychain is locked')

    const relaunchedContext = await openTestContext({ ...context.dependencies })

    expect(await readStoredData(relaunchedContext)).toEqual(expectedData)
  })
})
