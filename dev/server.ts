import cors from 'cors'
import express from 'express'
import { readConfig, serverConfigSchema } from '../server/config'
import { startServer } from '../server/server'
import { createTestIdentityService } from './test-identity-service'

/** The production server, with test logins in place of Apple and Google, and with CORS for the browser preview. */
async function startDevServer() {
  const { router, identityProviders } = await createTestIdentityService()
  const app = express().use(cors({ exposedHeaders: 'Retry-After' }), router)
  await startServer({ config: readConfig(serverConfigSchema), identityProviders, app })
}

void startDevServer()
