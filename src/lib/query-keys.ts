import type { QueryKey } from '@tanstack/react-query'
import type { DataChange } from './data-change'

/** The first segments of every query key. Invalidating a root refetches the queries that extend it. */
export const rootKeys = {
  all: [],
  permissions: ['permissions'],
  exercises: ['exercises'],
  routines: ['routines'],
  activeWorkout: ['active-workout'],
  activeSets: ['active-workout', 'sets'],
  /** Finished workouts and everything derived from them. */
  workouts: ['workouts'],
  measurements: ['measurements'],
  cardio: ['cardio'],
  focus: ['focus'],
  challenge: ['focus', 'challenge'],
  pause: ['focus', 'pause'],
  habits: ['habits'],
  goals: ['goals'],
  goalHistory: ['goals', 'history'],
  journal: ['journal'],
  journalDrafts: ['journal', 'drafts'],
  study: ['study'],
  school: ['school'],
  agenda: ['agenda'],
  shopping: ['shopping'],
  trips: ['trips'],
  tripDetails: ['trips', 'detail'],
  notes: ['notes'],
  albums: ['albums'],
  accountDeletion: ['account-deletion'],
  friends: ['friends'],
  chat: ['chat'],
  threads: ['chat', 'threads'],
  feed: ['feed'],
  health: ['health'],
} as const

/** The queries that each change outdates. */
export const QUERY_KEYS_BY_CHANGE: Record<DataChange, readonly QueryKey[]> = {
  all: [rootKeys.all],
  foreground: [rootKeys.permissions],
  permissions: [rootKeys.permissions],
  units: [],

  exercises: [rootKeys.exercises, rootKeys.routines, rootKeys.activeWorkout, rootKeys.workouts],
  routines: [rootKeys.routines, rootKeys.agenda, rootKeys.exercises],
  activeWorkout: [rootKeys.activeWorkout],
  activeSets: [rootKeys.activeSets],
  restTimer: [rootKeys.activeSets],
  finishedWorkouts: [
    rootKeys.workouts,
    rootKeys.routines,
    rootKeys.agenda,
    rootKeys.activeWorkout,
    rootKeys.exercises,
    rootKeys.goalHistory,
  ],
  measurements: [rootKeys.measurements, rootKeys.goalHistory],
  cardio: [rootKeys.cardio, rootKeys.goalHistory],
  healthQueue: [],
  healthRecords: [rootKeys.health],
  watchInbox: [],

  appGroups: [rootKeys.focus],
  challenge: [rootKeys.challenge],
  pauseRequest: [rootKeys.pause],

  habits: [rootKeys.habits],
  goals: [rootKeys.goals, rootKeys.agenda],
  journalEntries: [rootKeys.journal],
  journalDrafts: [rootKeys.journalDrafts],
  journalReminder: [],

  studySessions: [rootKeys.study],
  school: [rootKeys.school, rootKeys.agenda, rootKeys.study],
  prepItems: [rootKeys.school],
  events: [rootKeys.agenda],

  shopping: [rootKeys.shopping],
  notes: [rootKeys.notes, rootKeys.tripDetails],
  albums: [rootKeys.albums, rootKeys.tripDetails],

  trips: [rootKeys.trips, rootKeys.agenda],
  tripQueue: [],

  profile: [],
  accountDeletion: [rootKeys.accountDeletion],
  friends: [rootKeys.friends],
  chat: [rootKeys.chat],
  threads: [rootKeys.threads],
  outbox: [rootKeys.chat],
  feed: [rootKeys.feed],
  withdrawalQueue: [],
}
