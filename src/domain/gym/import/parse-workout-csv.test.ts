import { readFileSync } from 'node:fs'
import { parseWorkoutCsv } from './parse-workout-csv'

const STRONG_HEADER = 'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds'
const STRONG_ROW = '2026-03-14 18:05:00,Upper,Bench Press,1,82.5,5,0,0'
const STRONG_START = new Date(2026, 2, 14, 18, 5).getTime()

function parseLines(...lines: string[]) {
  return parseWorkoutCsv(lines.join('\n'), { weightUnit: 'kg', distanceUnit: 'km' })
}

function parseFixture(fileName: string) {
  return parseWorkoutCsv(readFileSync(`test/fixtures/import/${fileName}`, 'utf8'), { weightUnit: 'lb', distanceUnit: 'mi' })
}

function listFixtureSets(fileName: string) {
  return parseFixture(fileName).workouts.flatMap(workout => workout.sets)
}

describe('export formats', () => {
  it.each([
    ['strong-rest-rows.csv', [4, 2]],
    ['strong-mixed-units.csv', [3]],
    ['hevy-portuguese.csv', [2, 2]],
    ['fitnotes.csv', [2, 2]],
  ])('groups the sets of %s into workouts', (fileName, expectedSetCounts) => {
    expect(parseFixture(fileName).workouts.map(workout => workout.sets.length)).toEqual(expectedSetCounts)
  })

  it('applies weightUnit when the file states none', () => {
    expect(listFixtureSets('strong-rest-rows.csv')[1]?.weightKg).toBeCloseTo(83.91, 2)
  })

  it.each([
    ['strong-rest-rows.csv', ['weightUnit']],
    ['strong-mixed-units.csv', []],
  ])('reports the units that it assumed for %s', (fileName, expectedUnits) => {
    expect(parseFixture(fileName).assumedUnits).toEqual(expectedUnits)
  })

  it('reads the unit of each row', () => {
    expect(listFixtureSets('strong-mixed-units.csv').map(set => set.weightKg)).toEqual([100, expect.closeTo(102.06), null])
  })

  it('reads set types', () => {
    const setTypes = parseFixture('strong-rest-rows.csv').workouts[0]?.sets.map(set => set.setType)

    expect(setTypes).toEqual(['warm-up', 'normal', 'normal', 'failure'])
  })

  it('keeps a line break in a note', () => {
    expect(listFixtureSets('strong-mixed-units.csv')[0]?.note).toBe('Belt on\nPins at 7')
  })

  it('unescapes a line break in a note', () => {
    const { workouts } = parseLines(`${STRONG_HEADER},Notes`, String.raw`${STRONG_ROW},Belt on\nPins at 7`)

    expect(workouts).toMatchObject([{ sets: [{ note: 'Belt on\nPins at 7' }] }])
  })

  it('reads Portuguese month names', () => {
    expect(parseFixture('hevy-portuguese.csv').workouts.map(workout => new Date(workout.startedAt)))
      .toEqual([new Date(2025, 11, 3, 19, 10), new Date(2025, 1, 14, 23, 30)])
  })

  it('keeps a bare quote in a name', () => {
    expect(listFixtureSets('fitnotes.csv')[2]?.exerciseName).toBe('Deficit Deadlift 2"')
  })

  it('keeps an unquoted comma in a FitNotes name', () => {
    const { workouts } = parseLines('Date,Exercise,Category,Weight (kgs),Reps', '2026-03-14,Row (Wide, Seated),Back,40,8')

    expect(workouts).toMatchObject([{ sets: [{ exerciseName: 'Row (Wide, Seated)', weightKg: 40, reps: 8 }] }])
  })

  it('attaches a Strong note row to the first set of its exercise', () => {
    const noteRow = '2026-03-14 18:05:00,Upper,Bench Press,Note,,,,,Pins at 7'

    expect(parseLines(`${STRONG_HEADER},Notes`, noteRow, STRONG_ROW).workouts).toMatchObject([{ sets: [{ note: 'Pins at 7' }] }])
  })

  it('joins workouts with the same name and start minute', () => {
    const { workouts } = parseLines(STRONG_HEADER, STRONG_ROW, STRONG_ROW.replace('18:05:00', '18:05:40'))

    expect(workouts.map(workout => workout.sets.length)).toEqual([2])
  })

  it.each([
    'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds',
    `Date,Nom de l'entraînement,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes`,
    'Datum,Workout-Name,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden',
  ])('recognises the header %s', (header) => {
    expect(parseLines(header, STRONG_ROW).workouts).toMatchObject([{ name: 'Upper', sets: [{ weightKg: 82.5, reps: 5 }] }])
  })

  it.each([
    ['1h 5m', 3900],
    ['35min', 2100],
    ['264h 1m', 950_460],
    ['3000', 3000],
  ])('reads the duration %s', (text, durationSec) => {
    const { workouts } = parseLines(`${STRONG_HEADER},Duration`, `${STRONG_ROW},${text}`)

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
  ])('skips a row as %s', (reason, row) => {
    expect(parseLines(`${STRONG_HEADER},Notes`, row).skippedRows).toMatchObject([{ rowNumber: 2, reason }])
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
  ])('gives the result of the clean file with %s', (_variant, text) => {
    expect(parseLines(text)).toEqual(parseLines(cleanText))
  })

  it.each([
    ['ambiguousDate', cleanText.replace('2026-03-14', '02/03/2026')],
    ['encoding', cleanText.replace('Upper', 'Tr\uFFFDs')],
    ['quotes', cleanText.replace('Upper', '"Upper')],
    ['unknownFormat', 'name,amount\nRent,800'],
    ['unknownFormat', ''],
  ])('rejects a file with %s', (expectedCode, text) => {
    expect(() => parseLines(text)).toThrow(expectedCode)
  })

  it.each([
    ['invalidDate', '2026-02-30 10:00:00', '2026-02-30 10:00:00,Upper,Squat,1,100,5,0,0'],
    ['invalidNumber', '1,200', '2026-03-14 18:05:00,Upper,Squat,1,"1,200",5,0,0'],
    ['emptySet', 'Squat', '2026-03-14 18:05:00,Upper,Squat,1,100,0,0,0'],
  ])('skips a row with %s and names its number and value', (reason, value, row) => {
    expect(parseLines(STRONG_HEADER, STRONG_ROW, row).skippedRows).toEqual([{ rowNumber: 3, reason, value }])
  })
})
