import type { LocalDate } from '@/domain/date'
import type { ServiceContext } from '@/services/dependencies'
import { createDocument } from '@dev/fakes/fake-documents'
import { strToU8, zipSync } from 'fflate'
import { addDaysToDate } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { applyImport, planImport } from '@/services/import/import-file'

const encodeLines = (...lines: string[]) => strToU8(lines.join('\n'))

/** One small file per importer. */
function createSampleDocuments(date: LocalDate) {
  return [
    createDocument('fitnotes.csv', encodeLines(
      'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time',
      `${date},Garden Log Lift,Back,40.0,8,,,`,
    )),
    createDocument('loop.zip', zipSync({
      'Habits.csv': encodeLines(
        'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Archived?',
        '001,Stretch,YES_NO,,,3,7,#00897B,true',
      ),
      '001 Stretch/Checkmarks.csv': encodeLines('Date,Value,Notes', `${date},YES_MANUAL,Hamstrings`),
    })),
    createDocument('daylio.csv', encodeLines(
      'full_date,date,weekday,time,mood,activities,note_title,note',
      `${date},,,21:40,rad,friends | cooking,Pizza night,Made the dough ourselves.`,
    )),
    createDocument('Lake cabin.csv', encodeLines(
      'Date,Description,Category,Cost,Currency,Ana,Ben,Chloe',
      `${date},Cabin,Hotel,300.00,EUR,200.00,-100.00,-100.00`,
      `${date},Total balance, , ,EUR,200.00,-100.00,-100.00`,
    )),
    createDocument('birthdays.ics', encodeLines(
      'BEGIN:VCALENDAR',
      'BEGIN:VEVENT',
      'UID:birthday',
      `DTSTART;VALUE=DATE:${date.replaceAll('-', '')}`,
      'RRULE:FREQ=YEARLY',
      'SUMMARY:Ben’s birthday',
      'END:VEVENT',
      'END:VCALENDAR',
    )),
  ]
}

/** The imported workout is older than the other sample workouts. */
export async function loadImportSamples(context: ServiceContext) {
  for (const document of createSampleDocuments(addDaysToDate(getTodayDate(context), -130)))
    await applyImport(context, await planImport(context, document))
}
