import type { SocialDependencies } from '@/platform/social-dependencies'

export function createSocialAdapters(): SocialDependencies {
  return {}
}
