import type { TestContext } from '@test/support/test-context'
import type { WorkoutFile } from '@/domain/import/workouts/parse-workout-csv'
import { Buffer } from 'node:buffer'
import { createDocument } from '@dev/fakes/fake-documents'
import { createTextDocument, createZipDocument, readSampleText } from '@test/support/import'
import { createTestContext } from '@test/support/test-context'
import { noop, range } from 'es-toolkit'
import { unpackSets } from '@/domain/import/workouts/packed-sets'
import { planImport } from './import-file'
import { parseDocument } from './parse-document'

const STRONG_HEADER = 'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds'
const STRONG_ROW = '2026-03-14 18:05:00,Upper,Bench Press,1,82.5,5,0,0'
const STRONG_START = new Date(2026, 2, 14, 18, 5).getTime()

let context: TestContext
beforeAll(async () => {
  context = await createTestContext()
})

async function parseLines(...lines: string[]) {
  const { workouts, sourceExercises, skipLog } = await parseDocument(context, createTextDocument(...lines), noop) as WorkoutFile
  return {
    skippedRows: skipLog.rows,
    workouts: workouts.map(({ name, startedAt, endedAt, packedSets }) => {
      const sets = unpackSets(packedSets).map(set => ({ ...set, exerciseName: sourceExercises[set.nameIndex]!.name }))
      return { name, startedAt, endedAt, sets }
    }),
  }
}

function parseFixture(fileName: string) {
  return parseLines(readSampleText(fileName))
}

async function listFixtureSets(fileName: string) {
  return (await parseFixture(fileName)).workouts.flatMap(workout => workout.sets)
}

describe('export formats', () => {
  it.each([
    ['strong-rest-rows.csv', [4, 2]],
    ['strong-mixed-units.csv', [3]],
    ['hevy-portuguese.csv', [2, 2]],
    ['fitnotes.csv', [2, 2]],
  ])('groups the sets of %s into workouts', async (fileName, expectedSetCounts) => {
    expect((await parseFixture(fileName)).workouts.map(workout => workout.sets.length)).toEqual(expectedSetCounts)
  })

  it('reads the unit of each row', async () => {
    expect((await listFixtureSets('strong-mixed-units.csv')).map(set => set.weight)).toEqual([100, expect.closeTo(102.06), null])
  })

  it('reads set types', async () => {
    const setTypes = (await parseFixture('strong-rest-rows.csv')).workouts[0]?.sets.map(set => set.setType)

    expect(setTypes).toEqual(['warm-up', 'normal', 'normal', 'failure'])
  })

  it('keeps a line break in a note', async () => {
    expect((await listFixtureSets('strong-mixed-units.csv'))[0]?.note).toBe('Belt on\nPins at 7')
  })

  it.each(['a,",b', '"', 'a,"b",c', 'plain'])('keeps the quoted note %s', async (note) => {
    const { workouts } = await parseLines(`${STRONG_HEADER},Notes`, `${STRONG_ROW},"${note.replaceAll('"', '""')}"`)

    expect(workouts).toMatchObject([{ sets: [{ note }] }])
  })

  it('unescapes a line break in a note', async () => {
    const { workouts } = await parseLines(`${STRONG_HEADER},Notes`, String.raw`${STRONG_ROW},Belt on\nPins at 7`)

    expect(workouts).toMatchObject([{ sets: [{ note: 'Belt on\nPins at 7' }] }])
  })

  it('reads Portuguese month names', async () => {
    expect((await parseFixture('hevy-portuguese.csv')).workouts.map(workout => new Date(workout.startedAt)))
      .toEqual([new Date(2025, 11, 3, 19, 10), new Date(2025, 1, 14, 23, 30)])
  })

  it('keeps a bare quote in a name', async () => {
    expect((await listFixtureSets('fitnotes.csv'))[2]?.exerciseName).toBe('Deficit Deadlift 2"')
  })

  it('keeps an unquoted comma in a FitNotes name', async () => {
    const { workouts } = await parseLines('Date,Exercise,Category,Weight (kgs),Reps', '2026-03-14,Row (Wide, Seated),Back,40,8')

    expect(workouts).toMatchObject([{ sets: [{ exerciseName: 'Row (Wide, Seated)', weight: 40, reps: 8 }] }])
  })

  it('attaches a Strong note row to the first set of its exercise', async () => {
    const noteRow = '2026-03-14 18:05:00,Upper,Bench Press,Note,,,,,Pins at 7'

    const { workouts } = await parseLines(`${STRONG_HEADER},Notes`, noteRow, STRONG_ROW)

    expect(workouts).toMatchObject([{ sets: [{ note: 'Pins at 7' }] }])
  })

  it('joins workouts with the same name and start minute', async () => {
    const { workouts } = await parseLines(STRONG_HEADER, STRONG_ROW, STRONG_ROW.replace('18:05:00', '18:05:40'))

    expect(workouts.map(workout => workout.sets.length)).toEqual([2])
  })

  it.each([
    'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds',
    `Date,Nom de l'entraînement,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes`,
    'Datum,Workout-Name,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden',
  ])('recognises the header %s', async (header) => {
    expect((await parseLines(header, STRONG_ROW)).workouts).toMatchObject([{ name: 'Upper', sets: [{ weight: 82.5, reps: 5 }] }])
  })

  it.each([
    ['1h 5m', 3900],
    ['35min', 2100],
    ['264h 1m', 950_460],
    ['3000', 3000],
  ])('reads the duration %s', async (text, durationSec) => {
    const { workouts } = await parseLines(`${STRONG_HEADER},Duration`, `${STRONG_ROW},${text}`)

    expect(workouts[0]?.endedAt).toBe(STRONG_START + durationSec * 1000)
  })
})

describe('limits', () => {
  it.each([
    ['longName', STRONG_ROW.replace('Bench Press', 'a'.repeat(101))],
    ['longName', STRONG_ROW.replace('Upper', 'a'.repeat(101))],
    ['longNote', `${STRONG_ROW},${'a'.repeat(2001)}`],
    ['invalidWeight', STRONG_ROW.replace('82.5', '5001')],
    ['invalidReps', STRONG_ROW.replace(',5,', ',10000,')],
  ])('skips a row as %s', async (reason, row) => {
    expect((await parseLines(`${STRONG_HEADER},Notes`, row)).skippedRows).toMatchObject([{ location: 2, reason }])
  })
})

describe('files re-saved by a spreadsheet', () => {
  const cleanText = `${STRONG_HEADER}\n${STRONG_ROW}\n`

  it.each([
    ['semicolons and decimal commas', cleanText.replaceAll(',', ';').replace('82.5', '82,5')],
    ['a BOM and CRLF', `\uFEFF${cleanText.replaceAll('\n', '\r\n')}`],
    ['an upper-case header', cleanText.replace(STRONG_HEADER, STRONG_HEADER.toUpperCase())],
    ['title and blank rows', `My training log\n\n${STRONG_HEADER}\n,,,,,,,\n${STRONG_ROW}\n\n`],
    ['day-first dates', cleanText.replace('2026-03-14 18:05:00', '14/03/2026 18:05')],
    ['serial dates', cleanText.replace('2026-03-14 18:05:00', '46095.753472222')],
    ['month-first dates', cleanText.replace('2026-03-14 18:05:00', '3/14/26 6:05 PM')],
  ])('gives the result of the clean file with %s', async (_variant, text) => {
    expect(await parseLines(text)).toEqual(await parseLines(cleanText))
  })

  it.each([
    ['ambiguousDate', cleanText.replace('2026-03-14', '02/03/2026')],
    ['quotes', cleanText.replace('Upper', '"Upper')],
    ['unknownFormat', 'name,amount\nRent,800'],
    ['emptyFile', ''],
  ])('rejects a file with %s', async (expectedCode, text) => {
    await expect(parseLines(text)).rejects.toThrow(expectedCode)
  })

  it.each([
    ['invalidDate', '2026-02-30 10:00:00', '2026-02-30 10:00:00,Upper,Squat,1,100,5,0,0'],
    ['invalidNumber', '1,200', '2026-03-14 18:05:00,Upper,Squat,1,"1,200",5,0,0'],
    ['futureDate', '2027-01-14', '2027-01-14 00:05:00,Upper,Squat,1,100,5,0,0'],
    ['emptySet', 'Squat', '2026-03-14 18:05:00,Upper,Squat,1,100,0,0,0'],
  ])('skips a row with %s and names its number and value', async (reason, value, row) => {
    expect((await parseLines(STRONG_HEADER, STRONG_ROW, row)).skippedRows).toEqual([{ location: 3, reason, value }])
  })
})

describe('files of several chunks', () => {
  it.each(['\n', '\r\n'])('keeps multi-line notes and multi-byte characters with the line break %j', async (lineBreak) => {
    const notes = range(3000).map(rowIndex => `${'é€'.repeat(rowIndex % 17)}${rowIndex}\n"second", line`)
    const rows = notes.map(note => `${STRONG_ROW},"${note.replaceAll('"', '""')}"`)

    const { workouts } = await parseLines([`${STRONG_HEADER},Notes`, ...rows].join('\n').replaceAll('\n', lineBreak))

    expect(workouts[0]?.sets.map(set => set.note)).toEqual(notes)
  })

  it('numbers a skipped row in a later chunk', async () => {
    const { skippedRows } = await parseLines(STRONG_HEADER, ...range(2500).map(() => STRONG_ROW), STRONG_ROW.replace('82.5', 'x'))

    expect(skippedRows).toEqual([{ location: 2502, reason: 'invalidNumber', value: 'x' }])
  })
})

describe('refusals', () => {
  it.each([
    ['strong-rest-rows.csv', 'Set Order', 'Strong'],
    ['strong-rest-rows.csv', 'Reps', 'Strong'],
    ['hevy-portuguese.csv', 'exercise_title', 'Hevy'],
    ['fitnotes.csv', 'Date', 'FitNotes'],
    ['daylio.csv', 'mood', 'Daylio'],
    ['splitwise.csv', 'Currency', 'Splitwise'],
  ])('names the column of %s that is missing: %s', async (fileName, columnName, appName) => {
    const document = createTextDocument(readSampleText(fileName).replace(columnName, 'Other'))

    await expect(planImport(context, document)).rejects.toMatchObject({
      userMessage: expect.stringContaining(`This ${appName} export has no “${columnName}” column.`),
    })
  })

  it.each([
    ['backupArchive', 'manifest.json'],
    ['spreadsheet', 'xl/workbook.xml'],
    ['unknownArchive', 'calendar.ics'],
  ])('rejects a zip as %s when it holds %s', async (expectedCode, path) => {
    await expect(planImport(context, createZipDocument({ [path]: '' }))).rejects.toThrow(expectedCode)
  })

  it.each(['latin1', 'utf16le'] as const)('rejects the encoding %s', async (encoding) => {
    const document = createDocument('hevy.csv', Buffer.from(readSampleText('hevy-portuguese.csv'), encoding))

    await expect(planImport(context, document)).rejects.toThrow('encoding')
  })

  it('rejects a truncated zip', async () => {
    const document = createDocument('loop.zip', Uint8Array.of(0x50, 0x4B, 3, 4, 0, 0))

    await expect(planImport(context, document)).rejects.toThrow('damagedArchive')
  })

  it('refuses a file above 50 MB without reading it', async () => {
    const document = { name: 'large.csv', uri: 'unreadable', sizeBytes: 50_000_001 }

    await expect(planImport(context, document)).rejects.toThrow('oversized')
  })
})
