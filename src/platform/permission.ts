export type PermissionStatus = 'undetermined' | 'granted' | 'denied'

export interface Permission {
  getPermissionStatus: () => Promise<PermissionStatus>
  /** Shows the system prompt or opens the system setting, and resolves with the resulting status. */
  requestPermission: () => Promise<PermissionStatus>
}

/** Maps an Expo permission response. A refusal that the system will prompt for again counts as undetermined. */
export function toPermissionStatus(response: { granted: boolean, canAskAgain: boolean }): PermissionStatus {
  if (response.granted)
    return 'granted'
  return response.canAskAgain ? 'undetermined' : 'denied'
}

/** Prompts only without a grant, because a request pauses the Android activity even when the permission is granted. */
export function createPermission({ getPermissionStatus, requestPermission }: Permission): Permission {
  return {
    getPermissionStatus,
    requestPermission: async () => await getPermissionStatus() === 'granted' ? 'granted' : requestPermission(),
  }
}
