import type { FakeDependencies } from '@dev/fakes/fake-dependencies'
import type { DevSectionProps } from './dev-controls'
import type { WatchAction } from '@/domain/watch/command'
import type { WatchSnapshot, WatchWorkout } from '@/domain/watch/snapshot'
import { randomInt } from 'es-toolkit/math/randomInt'
import { Chip } from '@/components/ui/chip'
import { MS_PER_MINUTE } from '@/domain/date'
import { DevGroup, DevToggle } from './dev-controls'

const KCAL_PER_MINUTE = 8

function getWorkoutActions({ id: workoutId, exercises }: WatchWorkout): Record<string, WatchAction> {
  const exercise = exercises.find(({ sets }) => sets.some(set => set.doneAt === null))
  const set = exercise?.sets.find(({ doneAt }) => doneAt === null)
  return {
    ...exercise && set && {
      'Add 2.5 kg': { type: 'editSet', workoutId, set: { ...set, weightKg: (set.weightKg ?? 0) + 2.5 } },
      'Tick set': { type: 'completeSet', workoutId, setId: set.id, exercise },
      'Rest 60 s': { type: 'setRestTime', workoutId, workoutExerciseId: exercise.id, restSec: 60 },
    },
    'End workout': { type: 'finishWorkout', workoutId },
  }
}

function getActions({ workout, cardio, weightUnit, distanceUnit }: WatchSnapshot, newId: string): Record<string, WatchAction> {
  return {
    ...workout && getWorkoutActions(workout),
    ...cardio
      ? { 'End cardio': { type: 'finishCardio', workoutId: cardio.id } }
      : { 'Begin a run': { type: 'startCardio', workoutId: newId, cardioType: 'running' } },
    'Switch kg and lb': { type: 'setUnits', weightUnit: weightUnit === 'kg' ? 'lb' : 'kg', distanceUnit },
  }
}

function listControls({ watch, watchConnection, clock, generateId }: FakeDependencies, snapshot: WatchSnapshot) {
  const controls: [string, () => void][] = Object.entries(getActions(snapshot, generateId()))
    .map(([label, action]) => [label, () => watch.issueCommand(action)])
  for (const routine of snapshot.workout ? [] : snapshot.routines)
    controls.push([`Begin ${routine.name}`, () => watch.startRoutine(routine)])

  const session = snapshot.workout ?? snapshot.cardio
  if (session) {
    controls.push(['Send pulse', () => watchConnection.receiveReading({
      workoutId: session.id,
      bpm: randomInt(120, 160),
      measuredAt: clock.getNow(),
      activeKcal: (clock.getNow() - session.startedAt) / MS_PER_MINUTE * KCAL_PER_MINUTE,
    })])
  }
  return controls
}

export function WatchControls({ fakes, onClose }: DevSectionProps) {
  const snapshot = fakes.watchConnection.findSnapshot()

  function runControl(sendMessage: () => void) {
    sendMessage()
    onClose()
  }

  return (
    <DevGroup title="Watch">
      <DevToggle label="Watch in range" initialValue={fakes.watch.isReachable()} onChange={fakes.watch.setReachable} />
      {snapshot && listControls(fakes, snapshot).map(([label, sendMessage], index) => (
        <Chip key={index} label={label} onPress={() => runControl(sendMessage)} />
      ))}
    </DevGroup>
  )
}
