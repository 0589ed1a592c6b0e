/** What an area offers to share. The shared payload is built from these fields only. */
export type ShareSubject
  = | { kind: 'routine', routineId: string }
    | { kind: 'workout', workoutId: string }
    | { kind: 'goal', title: string, progress: number, target: number, unit: string }
    | { kind: 'streak', name: string, count: number, period: 'daily' | 'weekly' | 'monthly' }
