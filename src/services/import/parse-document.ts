import type { ProgressListener } from './import-plan'
import type { CalendarFile } from '@/domain/import/calendar/parse-calendar'
import type { TextFile } from '@/domain/import/import'
import type { DaylioFile } from '@/domain/import/parse-daylio'
import type { LoopFile } from '@/domain/import/parse-loop'
import type { SplitwiseFile } from '@/domain/import/parse-splitwise'
import type { WorkoutFile } from '@/domain/import/workouts/parse-workout-csv'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { parseCalendar } from '@/domain/import/calendar/parse-calendar'
import { openCsvTable, parseLeadingLines } from '@/domain/import/csv-table'
import { InvalidFileError } from '@/domain/import/import-error'
import { isDaylioHeader, parseDaylio } from '@/domain/import/parse-daylio'
import { findSplitwiseHeader, parseSplitwise } from '@/domain/import/parse-splitwise'
import { parseWorkoutCsv } from '@/domain/import/workouts/parse-workout-csv'
import { isWorkoutHeader } from '@/domain/import/workouts/workout-columns'
import { i18n } from '@/lib/i18n'
import { getTodayDate } from '@/services/calendar'
import { readLoopArchive } from './read-loop-archive'
import { assertWithinSizeLimit, openTextFile, readAllChunks } from './text-file'

export type ParsedFile = WorkoutFile | LoopFile | DaylioFile | SplitwiseFile | CalendarFile

const MAX_SIZES_MB = { workouts: 50, daylio: 10, splitwise: 5, icalendar: 10 }
const ZIP_SIGNATURE = 'PK\u0003\u0004'

function parseCsv(context: ServiceContext, { firstChunk, readChunk }: TextFile, sizeBytes: number): Promise<ParsedFile> {
  const lines = parseLeadingLines(firstChunk)
  const workoutHeader = lines.find(isWorkoutHeader)
  if (workoutHeader)
    return parseWorkoutCsv(openCsvTable(readChunk, workoutHeader), getTodayDate(context))

  const daylioHeader = lines.find(isDaylioHeader)
  if (daylioHeader) {
    assertWithinSizeLimit(sizeBytes, MAX_SIZES_MB.daylio)
    return parseDaylio(openCsvTable(readChunk, daylioHeader), getTodayDate(context))
  }

  const splitwiseHeader = findSplitwiseHeader(lines)
  if (!splitwiseHeader)
    throw new InvalidFileError('unknownFormat')
  assertWithinSizeLimit(sizeBytes, MAX_SIZES_MB.splitwise)
  return parseSplitwise(openCsvTable(readChunk, splitwiseHeader))
}

/** Recognises the format by the content, because a file's name and type can be anything. */
export async function parseDocument(
  context: ServiceContext,
  document: PickedDocument,
  onProgress: ProgressListener,
): Promise<ParsedFile> {
  assertWithinSizeLimit(document.sizeBytes, MAX_SIZES_MB.workouts)
  if (document.sizeBytes < ZIP_SIGNATURE.length)
    throw new InvalidFileError('emptyFile')
  if (String.fromCharCode(...await context.documents.readBytes(document.uri, 0, ZIP_SIGNATURE.length)) === ZIP_SIGNATURE)
    return readLoopArchive(context, document, onProgress)

  const file = await openTextFile(context, document, onProgress)
  if (!/^BEGIN:VCALENDAR/m.test(file.firstChunk))
    return parseCsv(context, file, document.sizeBytes)
  assertWithinSizeLimit(document.sizeBytes, MAX_SIZES_MB.icalendar)
  return parseCalendar(await readAllChunks(file.readChunk), {
    todayDate: getTodayDate(context),
    defaultTitle: i18n.t('names.untitledEvent', { ns: 'import' }),
    generateId: context.generateId,
  })
}
