/** An expected failure. `userMessage` is translated text for a toast; `message` is the technical cause. */
export class UserFacingError extends Error {
  readonly userMessage: string

  constructor(message: string, userMessage: string) {
    super(message)
    this.userMessage = userMessage
  }
}
