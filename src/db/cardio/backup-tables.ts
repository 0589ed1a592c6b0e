import type { AreaBackup } from '@/db/backup-table'
import type { SqlExecutor } from '@/db/database'
import type { CardioSegment } from '@/domain/cardio/cardio-session'
import { z } from 'zod'
import { CARDIO_TYPES, pauseTimer } from '@/domain/cardio/cardio-session'
import { createJsonSchema, idSchema, instantSchema, nameSchema, quantitySchema, textSchema } from '@/domain/column-schemas'
import { findActiveCardioSession, updateCardioSession } from './cardio-sessions'

const segmentSchema: z.ZodType<CardioSegment> = z.object({
  type: z.enum(CARDIO_TYPES),
  name: nameSchema.optional(),
  durationSec: quantitySchema,
  distanceM: quantitySchema.nullable(),
})

async function updateTimerToPaused(transaction: SqlExecutor, pausedAt: number) {
  const session = await findActiveCardioSession(transaction)
  if (session)
    await updateCardioSession(transaction, pauseTimer(session, pausedAt))
}

export const CARDIO_BACKUP: AreaBackup = {
  tables: [{
    name: 'cardio_sessions',
    columns: {
      id: idSchema,
      started_at: instantSchema,
      ended_at: instantSchema.nullable(),
      resumed_at: instantSchema.nullable(),
      paused_at: instantSchema.nullable(),
      segments: createJsonSchema(z.array(segmentSchema).min(1)),
      note: textSchema,
    },
  }],
  completeRestore: updateTimerToPaused,
}
