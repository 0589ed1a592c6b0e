export const MAX_NAME_LENGTH = 100
export const MAX_NOTE_LENGTH = 2000
export const MAX_UNIT_LENGTH = 20

/** Rows per page of a cursor-paged list. */
export const PAGE_SIZE = 30
