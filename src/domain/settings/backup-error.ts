export type BackupFault
  = | { code: 'corrupt' | 'foreign' | 'newer' | 'oversized' }
    | { code: 'noSpace', requiredMb: number }
    | { code: 'damagedFile', path: string }
    | { code: 'invalidRow', tableName: string, rowNumber: number }

/** The reason for which an archive is refused. */
export class BackupError extends Error {
  readonly fault: BackupFault

  constructor(fault: BackupFault, cause: unknown) {
    const { code, ...details } = fault
    super(`The archive was rejected as ${[code, ...Object.values(details)].join(' ')}: ${String(cause)}`)
    this.fault = fault
  }
}

/** `rowIndex` counts from 0 through all pages of the table. */
export function createRowError(tableName: string, rowIndex: number, cause: unknown): BackupError {
  return new BackupError({ code: 'invalidRow', tableName, rowNumber: rowIndex + 1 }, cause)
}
