import common from './common.json'
import dashboard from './dashboard.json'
import gym from './gym.json'
import onboarding from './onboarding.json'
import settings from './settings.json'

export const en = {
  common,
  dashboard,
  gym,
  onboarding,
  settings,
}
