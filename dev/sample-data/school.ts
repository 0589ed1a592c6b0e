import type { TimetableSlot } from '@/domain/school/timetable'
import type { ServiceContext } from '@/services/dependencies'
import { upsertAssignment } from '@/db/school/assignments'
import { insertPrepItem, upsertExam } from '@/db/school/exams'
import { upsertGrade } from '@/db/school/grades'
import { upsertHolidays } from '@/db/school/holidays'
import { upsertSubjects } from '@/db/school/subjects'
import { getTermOverview, upsertTerm } from '@/db/school/terms'
import { updateTimetableSlots, upsertTimetableSettings } from '@/db/school/timetable'
import { addDaysToDate, toInstant } from '@/domain/date'
import { PRESET_SCALES } from '@/domain/school/grade-scale'
import { DEFAULT_TERM_ID } from '@/domain/school/term'
import { DEFAULT_TIMETABLE_SETTINGS } from '@/domain/school/timetable'
import { getTodayDate } from '@/services/calendar'

const SAMPLE_SUBJECTS = [
  { name: 'Algebra', color: 'blue', creditWeight: 6, room: 'B12', weekdays: [1, 3, 5], startHour: 9, gradeValues: [8.5, 7] },
  { name: 'Physics', color: 'orange', creditWeight: 9, room: 'Lab 2', weekdays: [2, 5], startHour: 11, gradeValues: [6.75] },
  { name: 'History', color: 'purple', creditWeight: 3, room: 'A4', weekdays: [1, 4], startHour: 13, gradeValues: [9] },
] as const

const WEEK_BY_SUBJECT_NAME = { Algebra: null, Physics: 'A', History: 'B' } as const
const PREP_TOPICS = ['Review the lecture notes', 'Redo the problem sets', 'Sit last year’s paper']

async function loadCoursework(context: ServiceContext, subjectId: string, subjectIndex: number) {
  const { database, generateId } = context
  const getUpcomingInstant = (dayCount: number, hour: number) =>
    toInstant(addDaysToDate(getTodayDate(context), dayCount), hour * 60)
  const examId = generateId()
  const startsAt = getUpcomingInstant(3 + subjectIndex * 7, 16)
  const details = { durationMin: 120, room: 'Main hall', weight: 2 }
  await upsertExam(database, { ...details, id: examId, subjectId, title: 'Midterm', startsAt, reminderLeadMin: 1440 })
  for (const [topicIndex, text] of PREP_TOPICS.entries())
    await insertPrepItem(database, { id: generateId(), examId, text, isDone: topicIndex + subjectIndex < 2 })
  const dueAt = getUpcomingInstant(subjectIndex * 4 - 1, 18)
  const title = `Worksheet ${subjectIndex + 2}`
  await upsertAssignment(database, { id: generateId(), subjectId, title, dueAt, isDone: false, reminderLeadMin: null })
}

/** Names the default term, and adds an ended one with letter grades. */
export async function loadTermSamples(context: ServiceContext) {
  const { database, generateId } = context
  const getDate = (dayOffset: number) => addDaysToDate(getTodayDate(context), dayOffset)
  const defaultTerm = await getTermOverview(database, DEFAULT_TERM_ID, getDate(0))
  await upsertTerm(database, { ...defaultTerm, name: 'Second year', startDate: getDate(-60) })

  const termId = generateId()
  const dates = { startDate: getDate(-240), endDate: getDate(-120) }
  await upsertTerm(database, { ...defaultTerm, ...dates, id: termId, name: 'Semester abroad', scale: PRESET_SCALES.letters })
  const subjectId = generateId()
  await upsertSubjects(database, [{ id: subjectId, termId, name: 'Biology', color: 'green', creditWeight: 6, targetValue: null }])
  await upsertGrade(database, { id: generateId(), subjectId, examId: null, title: 'Final', value: 3.7, weight: 1 })
}

export async function loadSchoolSamples(context: ServiceContext) {
  const { database, generateId } = context
  const slots: TimetableSlot[] = []
  for (const [subjectIndex, { room, weekdays, startHour, gradeValues, ...subject }] of SAMPLE_SUBJECTS.entries()) {
    const subjectId = generateId()
    await upsertSubjects(database, [{ ...subject, id: subjectId, termId: DEFAULT_TERM_ID, targetValue: 7.5 }])
    await loadCoursework(context, subjectId, subjectIndex)
    for (const [gradeIndex, value] of gradeValues.entries()) {
      const title = `Quiz ${gradeIndex + 1}`
      await upsertGrade(database, { id: generateId(), subjectId, examId: null, title, value, weight: 1 })
    }
    const startMinute = startHour * 60
    const week = WEEK_BY_SUBJECT_NAME[subject.name]
    slots.push(...weekdays.map(weekday => ({ subjectId, weekday, week, startMinute, endMinute: startMinute + 90, room })))
  }
  await updateTimetableSlots(database, { termId: DEFAULT_TERM_ID, slots })
  const startDate = addDaysToDate(getTodayDate(context), 20)
  await upsertHolidays(database, [{ id: generateId(), name: 'Reading days', startDate, endDate: addDaysToDate(startDate, 1) }])
  await upsertTimetableSettings(database, { ...DEFAULT_TIMETABLE_SETTINGS, endHour: 16, reminderLeadMin: 10 })
}
