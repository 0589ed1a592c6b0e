import type { SharePayload } from '@contracts/feed'

/** A shareable record. `id` is the record whose deletion withdraws the post. */
export type ShareSubject = { id: string } & ({ kind: 'routine' | 'workout' } | Extract<SharePayload, { kind: 'goal' | 'streak' }>)
