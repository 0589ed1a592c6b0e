import type { ImportedSet } from './imported-set'
import type { SetType } from '@/domain/gym/workout'

// A file at the size limit has a million sets. As objects they would need over 150 MB, and as JSON tuples about 30 MB.

/** 0 encodes null, and a normal set. */
type SetTuple = [number, SetType | 0, number, number, number, number, number, number, number, string, string]

export function packSets(sets: readonly ImportedSet[]): string {
  return JSON.stringify(sets.map((set): SetTuple => [
    set.nameIndex,
    set.setType === 'normal' ? 0 : set.setType,
    set.weight ?? 0,
    set.hasWeightUnit ? 1 : 0,
    set.reps ?? 0,
    set.durationSec ?? 0,
    set.distance ?? 0,
    set.hasDistanceUnit ? 1 : 0,
    set.rpe ?? 0,
    set.note,
    set.supersetKey,
  ]))
}

/** Reads each tuple by index, because array destructuring runs an iterator, which is slow without a JIT. */
export function unpackSets(packedSets: string): ImportedSet[] {
  return (JSON.parse(packedSets) as SetTuple[]).map(tuple => ({
    nameIndex: tuple[0],
    setType: tuple[1] || 'normal',
    weight: tuple[2] || null,
    hasWeightUnit: tuple[3] === 1,
    reps: tuple[4] || null,
    durationSec: tuple[5] || null,
    distance: tuple[6] || null,
    hasDistanceUnit: tuple[7] === 1,
    rpe: tuple[8] || null,
    note: tuple[9],
    supersetKey: tuple[10],
  }))
}

/** Copies the strings in `value`. A cell is a substring, which can keep its whole chunk of the file in memory. */
export function copyStrings<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value))
}
