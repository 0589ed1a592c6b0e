/** The first segment of every query key. Invalidating a root refetches the queries that extend it. */
export const rootKeys = {
  all: [],
  permissions: ['permissions'],
  exercises: ['exercises'],
  routines: ['routines'],
  activeWorkout: ['active-workout'],
  /** Finished workouts and everything derived from them. */
  workouts: ['workouts'],
} as const
