import type { KeyValueStore } from '@/platform/key-value-store'
import type { SqlDriver } from '@/platform/sql-driver'
import { createDatabase } from '@/db/database'

export function createMemoryKeyValueStore(entries: [string, string][] = []): KeyValueStore {
  const values = new Map(entries)
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  }
}

/** Reads from memory and writes through to SQLite. */
export async function loadPersistentKeyValueStore(driver: SqlDriver): Promise<KeyValueStore> {
  const database = createDatabase(driver)
  await database.executeScript('CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL)')
  const rows = await database.listRows<{ key: string, value: string }>('SELECT key, value FROM entries')
  const memoryStore = createMemoryKeyValueStore(rows.map(row => [row.key, row.value]))
  return {
    getItem: memoryStore.getItem,
    setItem(key, value) {
      memoryStore.setItem(key, value)
      void database.runStatement('REPLACE INTO entries VALUES (?, ?)', [key, value])
    },
    removeItem(key) {
      memoryStore.removeItem(key)
      void database.runStatement('DELETE FROM entries WHERE key = ?', [key])
    },
  }
}

/** A JSON value of a fake that survives a reload of the dev entry. */
export function createStoredValue<Value>(keyValueStore: KeyValueStore, name: string, defaultValue: Value) {
  const key = `fake.${name}`
  return {
    getValue: (): Value => JSON.parse(keyValueStore.getItem(key) ?? JSON.stringify(defaultValue)),
    setValue: (value: Value) => keyValueStore.setItem(key, JSON.stringify(value)),
  }
}
