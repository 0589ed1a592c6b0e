import { BYTES_PER_MB } from '@contracts/media'

/** Per owner. */
export const MAX_SHARE_COUNT = 2000
export const MAX_SHARE_PAYLOAD_BYTE_COUNT = BYTES_PER_MB / 8
export const MAX_FEED_PAGE_BYTE_COUNT = BYTES_PER_MB
/** Per user, without invitations. */
export const MAX_TRIP_COUNT = 200
/** Per trip, with the deleted ones, whose rows remain. */
export const MAX_EXPENSE_ROW_COUNT = 20_000
/** From one user to another. */
export const FRIEND_REQUEST_QUOTA = { maxCount: 5, windowDays: 7 }
