import { maxBy } from 'es-toolkit/array/maxBy'
import { MS_PER_HOUR } from '@/domain/date'

/** Ends the block of a workout that is never finished. */
export const MAX_WORKOUT_BLOCK_MS = 3 * MS_PER_HOUR

/** Shields groups while a session runs, whatever their limits and unlocks. It does not affect their streaks. */
export interface AppBlock {
  reason: 'study' | 'workout'
  groupIds: string[]
  blockedUntil: number
}

/** Of the blocks that cover one of `groupIds` at `now`, returns the one that ends last. */
export function findActiveBlock(blocks: readonly AppBlock[], groupIds: readonly string[], now: number): AppBlock | null {
  const activeBlocks = blocks.filter(block => now < block.blockedUntil && groupIds.some(id => block.groupIds.includes(id)))
  return maxBy(activeBlocks, block => block.blockedUntil) ?? null
}
