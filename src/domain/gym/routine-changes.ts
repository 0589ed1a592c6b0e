import type { Routine, RoutineItem } from './routine'
import type { Workout, WorkoutExercise } from './workout'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { toRoutineItem } from './routine'
import { listDoneExercises } from './workout'

const TARGET_NAMES = ['setCount', 'warmUpCount', 'restSec'] as const

/** One difference between a routine and a workout that came from it. */
export type RoutineChange
  = | { kind: 'addition', item: RoutineItem, precedingItemIds: string[] }
    | { kind: 'removal', item: RoutineItem }
    | { kind: 'target', item: RoutineItem, targetName: typeof TARGET_NAMES[number], previousValue: number, value: number }
    | { kind: 'order', itemIds: string[] }
    | { kind: 'supersets', members: Pick<RoutineItem, 'itemId' | 'supersetId'>[] }

/** Pairs each exercise with the item that planned it, or else with an unpaired item of the same exercise. */
function matchItems(items: readonly RoutineItem[], exercises: readonly WorkoutExercise[]): (RoutineItem | undefined)[] {
  const matches = exercises.map(({ routineItemId, exerciseId }) =>
    items.find(item => item.itemId === routineItemId && item.exerciseId === exerciseId))
  for (const [index, { exerciseId }] of exercises.entries())
    matches[index] ??= items.find(item => item.exerciseId === exerciseId && !matches.includes(item))
  return matches
}

function listTargetChanges(item: RoutineItem, doneItem: RoutineItem): RoutineChange[] {
  return TARGET_NAMES.flatMap((targetName) => {
    const previousValue = item[targetName]
    const value = doneItem[targetName] ?? 0
    return previousValue === null || previousValue === value ? [] : { kind: 'target', item, targetName, previousValue, value }
  })
}

export function listRoutineChanges({ items }: Routine, workout: Workout): RoutineChange[] {
  const exercises = listDoneExercises(workout)
  const matches = matchItems(items, exercises)
  const doneItems = exercises.map(toRoutineItem).map((item, index) => ({ ...item, itemId: (matches[index] ?? item).itemId }))
  const changes = doneItems.flatMap((doneItem, index): RoutineChange[] => {
    const item = matches[index]
    return item
      ? listTargetChanges(item, doneItem)
      : [{ kind: 'addition', item: doneItem, precedingItemIds: doneItems.slice(0, index).map(({ itemId }) => itemId) }]
  })

  const matchedItems = matches.filter(item => item !== undefined)
  if (!isEqual(matchedItems, items.filter(item => matches.includes(item))))
    changes.push({ kind: 'order', itemIds: matchedItems.map(item => item.itemId) })
  if (matches.some((item, index) => item && item.supersetId !== doneItems[index]!.supersetId))
    changes.push({ kind: 'supersets', members: doneItems })
  const skippedItems = items.filter(item => !matches.includes(item))
  return [...changes, ...skippedItems.map((item): RoutineChange => ({ kind: 'removal', item }))]
}

/** True for a change that takes an exercise or sets out of the routine. */
export function isRemoval(change: RoutineChange): boolean {
  if (change.kind === 'target')
    return change.targetName !== 'restSec' && change.value < change.previousValue
  return change.kind === 'removal'
}

function applyChange(items: RoutineItem[], change: RoutineChange): RoutineItem[] {
  switch (change.kind) {
    case 'addition': {
      const index = items.findLastIndex(item => change.precedingItemIds.includes(item.itemId)) + 1
      return [...items.slice(0, index), change.item, ...items.slice(index)]
    }
    case 'removal':
      return items.filter(item => item.itemId !== change.item.itemId)
    case 'target':
      return items.map(item => item.itemId === change.item.itemId ? { ...item, [change.targetName]: change.value } : item)
    case 'order': {
      // The other items keep their indexes.
      const orderedItems = change.itemIds.flatMap(itemId => items.filter(item => item.itemId === itemId))
      return items.map(item => change.itemIds.includes(item.itemId) ? orderedItems.shift()! : item)
    }
    case 'supersets':
      return items.map((item) => {
        const { supersetId } = change.members.find(member => member.itemId === item.itemId) ?? item
        return { ...item, supersetId }
      })
  }
}

export function applyRoutineChanges(routine: Routine, changes: readonly RoutineChange[]): Routine {
  return { ...routine, items: changes.reduce(applyChange, routine.items) }
}
