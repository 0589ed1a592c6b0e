import type { WatchAction, WatchActionOf, WatchCommand } from '@/domain/watch/command'
import type { ServiceContext } from '@/services/dependencies'
import { findActiveCardioSession } from '@/db/cardio/cardio-sessions'
import { findActiveSession } from '@/db/gym/workouts'
import { getHealthRecord, insertPendingHealthRecord, updateHealthSyncState } from '@/db/health/health-records'
import { findHealthWorkout } from '@/db/health/health-workouts'
import { findReceipt, upsertReceipt } from '@/db/watch/receipts'
import { isTimerStale } from '@/domain/cardio/cardio-session'
import { finishCardio, setCardioPaused, startCardio } from '@/services/cardio/active-cardio'
import { applyActiveWorkoutAction, applyCompleteSet, applyEditSet, applyStartWorkout } from './gym-actions'

type ActionHandlers = {
  [Type in WatchAction['type']]: (context: ServiceContext, action: WatchActionOf<Type>, issuedAt: number) => Promise<void>
}

/** The phone becomes the writer when the watch could not save, or when what it saved belongs to a deleted workout. */
async function applyEndRecording(context: ServiceContext, { workoutId, isSaved }: WatchActionOf<'endRecording'>) {
  const { database } = context
  const record = await getHealthRecord(database, workoutId)
  if (record.writer !== 'watch')
    return
  const isSynced = isSaved && await findHealthWorkout(database, workoutId) !== null
  await updateHealthSyncState(database, isSynced ? { ...record, syncState: 'synced' } : { ...record, writer: 'phone' })
  context.dataChanges.emit('healthQueue')
}

/** Does nothing for a stale running timer, whose duration the user must enter on the phone. */
async function applyCardioTimerAction(
  context: ServiceContext,
  action: WatchActionOf<'setCardioPaused' | 'finishCardio'>,
  occurredAt: number,
) {
  const session = await findActiveCardioSession(context.database)
  if (session && session.resumedAt !== null && isTimerStale(session, occurredAt))
    return
  const params = { sessionId: action.workoutId, occurredAt }
  return action.type === 'finishCardio'
    ? finishCardio(context, params)
    : setCardioPaused(context, { ...params, isPaused: action.isPaused })
}

const ACTION_HANDLERS: ActionHandlers = {
  startWorkout: applyStartWorkout,
  editSet: applyEditSet,
  completeSet: applyCompleteSet,
  setRestTime: applyActiveWorkoutAction,
  adjustRest: applyActiveWorkoutAction,
  skipRest: applyActiveWorkoutAction,
  finishWorkout: applyActiveWorkoutAction,
  startCardio: (context, { workoutId, cardioType }, occurredAt) =>
    startCardio(context, { sessionId: workoutId, type: cardioType, occurredAt }),
  setCardioPaused: applyCardioTimerAction,
  finishCardio: applyCardioTimerAction,
  setUnits: async ({ settingsStore }, { weightUnit, distanceUnit }) => settingsStore.setState({ weightUnit, distanceUnit }),
  startRecording: ({ database }, { workoutId }) => insertPendingHealthRecord(database, workoutId, 'watch'),
  endRecording: applyEndRecording,
}

function applyAction<Type extends WatchAction['type']>(context: ServiceContext, action: WatchActionOf<Type>, issuedAt: number) {
  return ACTION_HANDLERS[action.type as Type](context, action, issuedAt)
}

/** Returns a context in which a service's transaction also stores the receipt, so that a crash cannot separate them. */
function createReceiptContext(context: ServiceContext, commandId: string): ServiceContext {
  const { database } = context
  return {
    ...context,
    database: {
      ...database,
      runTransaction: callback => database.runTransaction(async (transaction) => {
        await upsertReceipt(transaction, commandId)
        return callback(transaction)
      }),
    },
  }
}

async function isStartBlocked({ database }: ServiceContext, { type }: WatchAction): Promise<boolean> {
  return (type === 'startWorkout' && await findActiveSession(database) !== null)
    || (type === 'startCardio' && await findActiveCardioSession(database) !== null)
}

/**
 * Applies `command` unless it has a receipt, and stores its receipt.
 * A start is deferred while the phone has another workout of its kind, so that neither workout is lost.
 */
export async function applyCommand(context: ServiceContext, command: WatchCommand): Promise<'processed' | 'deferred'> {
  const { id, action, issuedAt } = command
  if (action && !await findReceipt(context.database, id)) {
    if (await isStartBlocked(context, action))
      return 'deferred'
    await applyAction(createReceiptContext(context, id), action, issuedAt)
  }
  await upsertReceipt(context.database, id)
  return 'processed'
}
