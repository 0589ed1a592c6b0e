import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { openBetterSqliteDriver } from '@test/support/better-sqlite-driver'
import { createAppContext, renderApp } from '@test/support/render-app'
import { upsertCatalogue } from '@/db/gym/exercises'
import { openDatabase } from '@/db/open-database'
import { CARD_TYPES } from '@/domain/dashboard/layout'
import { CATALOGUE_VERSION } from '@/services/gym/exercise-catalogue'

// Jest keeps one module registry per file, so no test in this file may cause a first launch.
describe('a launch with the current catalogue installed', () => {
  const databaseDirectory = mkdtempSync(join(tmpdir(), 'daykeel-test-'))
  const openSqlDriver = () => openBetterSqliteDriver(join(databaseDirectory, 'launch.db'))
  afterAll(() => rmSync(databaseDirectory, { recursive: true }))

  it('evaluates the locale, but neither the catalogue nor the country shapes', async () => {
    const modulePaths = [
      '@/locales/en/common.json',
      '@/assets/exercises.json',
      '@/assets/exercises-es.json',
      '@/assets/country-shapes.json',
    ]
    await upsertCatalogue(await openDatabase(await openSqlDriver()), `${CATALOGUE_VERSION}-en`, [])
    const context = await createAppContext({ openSqlDriver })
    context.settingsStore.setState({ dashboardCards: [...CARD_TYPES] })

    await renderApp(context)

    expect(modulePaths.filter(path => require.resolve(path) in require.cache)).toEqual(['@/locales/en/common.json'])
  })
})
