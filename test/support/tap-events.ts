let timeStamp = 0

/** The event of a tap `delayMs` after the previous one. By default it is too late to complete a double tap. */
export function createTapEvent({ delayMs = 10_000, pageY = 400 } = {}) {
  timeStamp += delayMs
  return { timeStamp, nativeEvent: { pageX: 200, pageY } }
}
