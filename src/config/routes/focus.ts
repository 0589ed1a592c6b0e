export interface FocusRouteParams {
  Focus: undefined
  AppGroup: { groupId: string }
  /** Without `groupId` it creates a group. With `isChallenge`, saving also starts the challenge. */
  AppGroupEditor: { groupId?: string, isChallenge?: boolean } | undefined
  Challenge: undefined
  Pause: undefined
}
