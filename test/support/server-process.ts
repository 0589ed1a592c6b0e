import type { QueryResultRow } from 'pg'
import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { URL } from 'node:url'
import { Client } from 'pg'

const DEV_SERVER_ARGUMENTS = ['--import', 'tsx', 'dev/server.ts']

async function queryDatabase<Row extends QueryResultRow>(connectionString: string, sql: string, params?: unknown[]) {
  const client = new Client({ connectionString })
  await client.connect()
  try {
    return (await client.query<Row>(sql, params)).rows
  }
  finally {
    await client.end()
  }
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const adminUrl = process.env.DATABASE_URL
  if (!adminUrl)
    throw new Error('DATABASE_URL is not set. It must name a PostgreSQL role that can create databases.')
  const name = `daykeel_test_${randomBytes(8).toString('hex')}`
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href
  await queryDatabase(adminUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`)
  return {
    url,
    queryRows: <Row extends QueryResultRow>(sql: string, params?: unknown[]) => queryDatabase<Row>(url, sql, params),
    drop: () => queryDatabase(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  }
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>

/** Runs a server in its own process on loopback. Rejects with its stderr when it exits before listening. */
export async function startServerProcess(variables: Record<string, string>, nodeArguments = DEV_SERVER_ARGUMENTS) {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...variables }
  const child = spawn(process.execPath, nodeArguments, { env })
  const pendingExit = once(child, 'close')
  const logLines: string[] = []
  createInterface(child.stderr).on('line', line => logLines.push(line))
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line)
      if (line.includes('"msg":"Listening"'))
        resolve(JSON.parse(line).port)
    })
    void pendingExit.then(() => reject(new Error(`The server exited:\n${logLines.join('\n')}`)))
  })
  return {
    pid: child.pid!,
    port,
    url: `http://127.0.0.1:${port}`,
    logLines,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal)
      return (await pendingExit)[0]
    },
  }
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>
