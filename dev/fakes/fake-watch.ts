import type { CoreFakes } from './core-fakes'
import type { FakeWatchConnection } from './fake-watch-connection'
import type { WatchAction } from '@/domain/watch/command'
import type { WatchRoutine } from '@/domain/watch/snapshot'

/** Issues commands as the watch app does: it keeps each one, and sends it again, until a snapshot acknowledges it. */
export function createFakeWatch({ clock, generateId }: CoreFakes, connection: FakeWatchConnection) {
  const commands: { id: string, issuedAt: number, action: object }[] = []
  let isReachable = true

  function listUnacknowledgedCommands() {
    const lastIndex = commands.findIndex(command => command.id === connection.findSnapshot()?.lastCommandId)
    return commands.slice(lastIndex + 1).map(command => JSON.stringify(command))
  }

  function sendOutbox() {
    if (isReachable)
      connection.receiveCommands(listUnacknowledgedCommands())
  }

  function issueCommand({ type, ...values }: WatchAction) {
    commands.push({ id: generateId(), issuedAt: clock.getNow(), action: { [type]: values } })
    sendOutbox()
  }

  return {
    issueCommand,
    listUnacknowledgedCommands,
    isReachable: () => isReachable,
    setReachable(nextIsReachable: boolean) {
      isReachable = nextIsReachable
      sendOutbox()
    },
    /** Returns the workout's ID and its exercises, with the IDs that the watch has given them. */
    startRoutine(routine: WatchRoutine) {
      const workoutId = generateId()
      const exercises = routine.exercises.map(exercise => (
        { ...exercise, id: generateId(), sets: exercise.sets.map(set => ({ ...set, id: generateId() })) }
      ))
      issueCommand({ type: 'startWorkout', workoutId, routineId: routine.id, name: routine.name, exercises })
      return { workoutId, exercises }
    },
  }
}
