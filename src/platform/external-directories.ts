export interface ExternalDirectory {
  /** Opaque, and valid across launches on this phone. */
  reference: string
  name: string
}

/** Directories outside the app that the user has picked. `sourcePath` is a path of the file store. */
export interface ExternalDirectories {
  /** Opens the system picker. Resolves with null on cancellation. */
  pickDirectory: () => Promise<ExternalDirectory | null>
  /** False after the directory was deleted, its volume removed or its grant revoked. */
  isAvailable: (directory: ExternalDirectory) => Promise<boolean>
  /** The copy has the name of the source. */
  copyFile: (directory: ExternalDirectory, sourcePath: string) => Promise<void>
  /** Reads the copy back and compares it with the source. */
  isCopyIntact: (directory: ExternalDirectory, sourcePath: string) => Promise<boolean>
  /** Does nothing when the file does not exist. */
  deleteFile: (directory: ExternalDirectory, fileName: string) => Promise<void>
}
