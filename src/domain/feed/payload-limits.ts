import type { SharePayload } from '@contracts/feed'
import type { Translate } from '@/domain/translate'
import { MAX_SHARED_EXERCISE_COUNT, routineTargetsSchema } from '@contracts/feed'
import { UserFacingError } from '@/lib/user-facing-error'

function validateExerciseCount(exerciseCount: number, t: Translate) {
  if (exerciseCount > MAX_SHARED_EXERCISE_COUNT) {
    throw new UserFacingError(
      `exerciseCount must be at most ${MAX_SHARED_EXERCISE_COUNT}, got ${exerciseCount}`,
      t('share.tooManyExercises', { ns: 'feed', exerciseCount, maxCount: MAX_SHARED_EXERCISE_COUNT }),
    )
  }
}

/** Names the limit of the contract that an imported workout, or a routine made from one, exceeds. */
export function validatePayloadLimits(payload: SharePayload, t: Translate) {
  if (payload.kind === 'workout')
    validateExerciseCount(payload.exercises.length, t)
  if (payload.kind !== 'routine')
    return
  validateExerciseCount(payload.items.length, t)
  for (const item of payload.items) {
    const { error } = routineTargetsSchema.safeParse(item)
    if (error)
      throw new UserFacingError(error.message, t('share.targetsTooHigh', { ns: 'feed', name: item.name }))
  }
}
