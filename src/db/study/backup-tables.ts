import type { AreaBackup } from '@/db/backup-table'
import type { SqlExecutor } from '@/db/database'
import { z } from 'zod'
import { countSchema, createJsonSchema, idSchema, instantSchema } from '@/domain/column-schemas'
import { MS_PER_MINUTE } from '@/domain/date'
import { BREAK_MIN_RULE, FOCUS_MIN_RULE, MAX_STOPWATCH_MS, ROUND_COUNT_RULE, STUDY_MODES } from '@/domain/study/study-session'
import { applyStudyCommand } from '@/domain/study/study-timer'
import { findActiveStudySession, updateStudyCheckpoint } from './study-sessions'

/** A session whose time ran out before `pausedAt` is left for `syncStudy` to complete. */
async function updateTimerToPaused(transaction: SqlExecutor, pausedAt: number) {
  const storedSession = await findActiveStudySession(transaction)
  const session = storedSession && applyStudyCommand(storedSession, 'pause', pausedAt)
  if (session?.state === 'paused')
    await updateStudyCheckpoint(transaction, session)
}

export const STUDY_BACKUP: AreaBackup = {
  tables: [{
    name: 'study_sessions',
    columns: {
      id: idSchema,
      subject_id: idSchema.nullable(),
      mode: z.enum(STUDY_MODES),
      focus_min: countSchema.max(FOCUS_MIN_RULE.max),
      break_min: countSchema.max(BREAK_MIN_RULE.max),
      round_count: countSchema.max(ROUND_COUNT_RULE.max),
      long_break_interval: countSchema.nullable(),
      long_break_min: countSchema.max(BREAK_MIN_RULE.max),
      block_group_ids: createJsonSchema(z.array(idSchema)),
      state: z.enum(['running', 'paused', 'done', 'cancelled']),
      started_at: instantSchema,
      checkpoint_at: instantSchema,
      position_ms: countSchema,
      focus_ms: countSchema,
    },
    rules: {
      'position_ms of an active session is within the plan': `state IN ('done', 'cancelled') OR position_ms <= CASE mode
        WHEN 'rounds' THEN round_count * (focus_min + max(break_min, long_break_min)) * ${MS_PER_MINUTE}
        ELSE ${MAX_STOPWATCH_MS} END`,
    },
  }],
  completeRestore: updateTimerToPaused,
}
