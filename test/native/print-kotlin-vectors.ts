// Prints shield-vectors.json as Kotlin source, because the JVM has no built-in JSON parser.
import shieldVectors from '../fixtures/shield-vectors.json'

type Rule = typeof shieldVectors[number]['rule']

function formatSchedule(schedule: Rule['schedule']) {
  return schedule && `Schedule(listOf(${schedule.weekdays.join()}), ${schedule.startMinute}, ${schedule.endMinute})`
}

function formatRule({ schedule, scheduleChange, unlockedUntil, blockedUntil }: Rule) {
  const change = scheduleChange && `ScheduleChange(${scheduleChange.startAt}, ${formatSchedule(scheduleChange.schedule)})`
  return `ShieldRule("group", listOf("app"), ${formatSchedule(schedule)}, ${change}, ${unlockedUntil}, ${blockedUntil})`
}

const vectorExpressions = shieldVectors.map(({ name, timeZone, now, rule, expected }) =>
  `ShieldVector("${name}", "${timeZone}", "${now}", ${formatRule(rule)}, ${expected})`)

process.stdout.write(`import app.daykeel.screentime.logic.*\nval SHIELD_VECTORS = listOf(${vectorExpressions.join(',\n')})\n`)
