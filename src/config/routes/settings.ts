export interface SettingsRouteParams {
  Settings: undefined
  Export: undefined
  Restore: undefined
  Import: undefined
  About: undefined
}
