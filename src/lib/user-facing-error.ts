/** An expected failure. `userMessage` is translated text for a toast; `message` is the technical cause. */
export class UserFacingError extends Error {
  readonly userMessage: string

  constructor(message: string, userMessage: string) {
    super(message)
    this.userMessage = userMessage
  }
}

/** Matches the messages of SQLite and of the Android and iOS file systems. */
export function isDiskFullError(error: unknown): boolean {
  return /disk is full|ENOSPC|no space left|enough space/i.test(String(error))
}
