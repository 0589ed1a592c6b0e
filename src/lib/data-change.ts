/** What a writer has changed. It emits this on `context.dataChanges`, without knowing who reads the data. */
export type DataChange
  /** A restore or a deletion has replaced all data. */
  = | 'all'
    /** The app has returned to the foreground, so the state of the system and of the server may have changed. */
    | 'foreground'
    | 'permissions'
    | 'units'
    /** The list of imports. */
    | 'imports'

    | 'exercises'
    | 'routines'
    | 'activeWorkout'
    /** A workout has started or ended. */
    | 'workoutState'
    /** Only the sets of the active workout. */
    | 'activeSets'
    | 'restTimer'
    | 'finishedWorkouts'
    | 'measurements'
    | 'cardio'
    /** A workout must be saved to, or deleted from, the health store. */
    | 'healthQueue'
    | 'healthRecords'
    | 'watchInbox'

    | 'appGroups'
    | 'challenge'
    | 'pauseRequest'

    | 'habits'
    | 'goals'
    | 'journalEntries'
    | 'journalDrafts'
    | 'journalReminder'

    | 'studySessions'
    | 'school'
    | 'prepItems'
    | 'events'
    | 'tasks'
    | 'shownCalendars'

    | 'shopping'
    | 'notes'
    | 'albums'

    | 'trips'
    /** A change of a shared trip is queued for upload. */
    | 'tripQueue'

    | 'profile'
    | 'accountDeletion'
    | 'friends'
    | 'chat'
    /** Only a thread's draft or read position. */
    | 'threads'
    /** A message is queued for sending. */
    | 'outbox'
    | 'feed'
    /** A record that has a post was deleted. */
    | 'withdrawalQueue'
    /** The user has asked to repeat a failed sync. */
    | 'syncRequest'
