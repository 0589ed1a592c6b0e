import type { SqlExecutor } from '@/db/database'

export async function upsertWorkoutHabitLogs(_transaction: SqlExecutor, _workout: { id: string, startedAt: number }) {}
