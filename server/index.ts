import { createIdentityProviders } from './auth/production-providers'
import { identityConfigSchema, readConfig, serverConfigSchema } from './config'
import { startServer } from './server'

async function startProductionServer() {
  const config = readConfig(serverConfigSchema.extend(identityConfigSchema.shape))
  await startServer({ config, identityProviders: await createIdentityProviders(config) })
}

startProductionServer().catch((error) => {
  console.error(error)
  process.exit(1)
})
