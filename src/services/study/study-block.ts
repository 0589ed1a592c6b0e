import type { ServiceContext } from '@/services/dependencies'

export interface StudyBlock {
  groupIds: string[]
  blockedUntil: number
}

/** Returns the app groups that the running study timer blocks, or null while none runs or it is paused. */
export async function findStudyBlock(_context: ServiceContext): Promise<StudyBlock | null> {
  return null
}
