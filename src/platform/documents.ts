export interface PickedDocument {
  uri: string
  name: string
  sizeBytes: number
}

/** Exchanges files with other apps. */
export interface Documents {
  /** Opens the system picker and copies the chosen file over the previous one. Resolves with null on cancellation. */
  pickDocument: () => Promise<PickedDocument | null>
  /** Deletes the copy that `pickDocument` made. */
  deletePickedDocument: () => Promise<void>
  /** Decodes the file at `uri` as UTF-8. */
  readText: (uri: string) => Promise<string>
  /** Reads a range that lies within the file at `uri`. */
  readBytes: (uri: string, byteOffset: number, byteCount: number) => Promise<Uint8Array>
  /** Opens the system share sheet for a zip at a path of the file store. */
  shareArchive: (path: string) => Promise<void>
  /** Opens the system share sheet for a CSV file that holds `text`. */
  shareCsv: (fileName: string, text: string) => Promise<void>
  /** Deletes the temporary copies that pickers and image components have made. */
  deleteCaches: () => Promise<void>
}

/** Zip archives. Paths belong to the file store. */
export interface Archiver {
  /** `onProgress` receives a fraction from 0 to 1. */
  zipDirectory: (directoryPath: string, archivePath: string, onProgress: (fraction: number) => void) => Promise<void>
  /** Reads the archive's index without extracting. Rejects for a file that is not a complete zip. */
  listEntries: (archiveUri: string) => Promise<{ path: string, sizeBytes: number }[]>
  unzipArchive: (archiveUri: string, directoryPath: string) => Promise<void>
  getFreeDiskBytes: () => number
}
