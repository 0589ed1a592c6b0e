/** Defined by jest-environment.js. */
declare function setProcessTimeZone(timeZone: string): void

/** One zone west and one east of UTC. Their 2027 DST changes: 14 March and 7 November; 4 April and 26 September. */
export const TEST_TIME_ZONES = ['America/Los_Angeles', 'Pacific/Auckland']

const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone
afterEach(() => setProcessTimeZone(initialTimeZone))

/** Changes the local time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone)
}
