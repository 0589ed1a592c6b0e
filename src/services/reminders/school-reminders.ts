import type { Reminder } from '@/domain/reminders/reminder'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { listOpenAssignments } from '@/db/school/assignments'
import { listExamsInRange } from '@/db/school/exams'
import { createLeadReminder } from './lead-reminder'

export async function listSchoolReminders(context: ServiceContext): Promise<Reminder[]> {
  if (context.settingsStore.getState().isStudiesHidden)
    return []
  const upcomingRange = { startAt: context.clock.getNow(), endAt: Number.MAX_SAFE_INTEGER }
  const exams = await listExamsInRange(context.database, upcomingRange)
  const assignments = await listOpenAssignments(context.database, upcomingRange)
  return compact([
    ...exams.map(exam => createLeadReminder(context, {
      ...exam,
      title: `${exam.title} · ${exam.subjectName}`,
      dueAt: exam.startsAt,
      target: { name: 'ExamDetail', params: { examId: exam.id } },
    })),
    ...assignments.map(assignment => createLeadReminder(context, {
      ...assignment,
      title: `${assignment.title} · ${assignment.subjectName}`,
      target: { name: 'AssignmentEditor', params: { assignmentId: assignment.id } },
    })),
  ])
}
