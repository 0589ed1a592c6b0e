// Expo transpiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs'

export { default } from './app-config'
