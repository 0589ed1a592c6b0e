import type { SqlExecutor } from '@/db/database'
import type { ActivityTotals } from '@/domain/dashboard/layout'
import type { DateRange } from '@/domain/date'
import { toTimeRange } from '@/domain/date'

const STARTS_IN_RANGE = 'started_at >= start_at AND started_at < end_at'
const IS_DONE_IN_RANGE = 'done_at >= start_at AND done_at < end_at'

/** The totals of each of `dateRanges`, in one statement. A session counts once it has ended, on the date of its start. */
export function listActivityTotals(executor: SqlExecutor, dateRanges: readonly DateRange[]) {
  return executor.listRows<ActivityTotals>(
    `WITH ranges AS MATERIALIZED (
       SELECT key AS range_index, value ->> 'startAt' AS start_at, value ->> 'endAt' AS end_at,
         value ->> 'startDate' AS start_date, value ->> 'endDate' AS end_date
       FROM json_each(?)
     )
     SELECT (SELECT count(*) FROM workout_sessions WHERE state = 'finished' AND ${STARTS_IN_RANGE}) AS workoutCount, (
       SELECT total((SELECT total(volume_kg) FROM exercise_summaries WHERE session_id = workout_sessions.id))
       FROM workout_sessions WHERE state = 'finished' AND ${STARTS_IN_RANGE}
     ) AS volume, (
       SELECT total(segment.value ->> 'durationSec') FROM cardio_sessions, json_each(segments) AS segment
       WHERE ended_at IS NOT NULL AND ${STARTS_IN_RANGE}
     ) AS cardioTime, (
       SELECT coalesce(sum(focus_ms), 0) / 1000 FROM study_sessions WHERE state IN ('done', 'cancelled') AND ${STARTS_IN_RANGE}
     ) AS studyTime, (
       SELECT CAST(total(minutes) AS INTEGER) * 60 FROM usage_totals WHERE date BETWEEN start_date AND end_date
     ) AS screenTime,
     (SELECT count(*) FROM tasks WHERE ${IS_DONE_IN_RANGE}) AS doneTaskCount,
     (SELECT count(*) FROM assignments WHERE ${IS_DONE_IN_RANGE}) AS doneAssignmentCount
     FROM ranges ORDER BY range_index`,
    [JSON.stringify(dateRanges.map(dateRange => ({ ...dateRange, ...toTimeRange(dateRange) })))],
  )
}
