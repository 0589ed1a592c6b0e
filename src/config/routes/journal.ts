export interface JournalRouteParams {
  Journal: undefined
  JournalSettings: undefined
  /** `entryId` is null for a new entry, which `mood` and `date` preset. */
  JournalEditor: { entryId: string | null, mood?: 1 | 2 | 3 | 4 | 5, date?: string }
}
