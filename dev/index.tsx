import { registerRootComponent } from 'expo'
import { Suspense, use } from 'react'
import { App } from '@/app/app'
import { createDevDependencies } from './dev-dependencies'
import { createDevDocuments } from './dev-documents'
import { DevMenu } from './menu/dev-menu'
import './browser-polyfills'

const pendingDependencies = createDevDependencies().then(fakes => ({ ...fakes, documents: createDevDocuments(fakes) }))

function DevApp() {
  const dependencies = use(pendingDependencies)
  return <App dependencies={dependencies}><DevMenu fakes={dependencies} /></App>
}

registerRootComponent(() => <Suspense><DevApp /></Suspense>)
