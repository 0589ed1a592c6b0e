// Prints shield-vectors.json as Kotlin source, because the JVM has no built-in JSON parser.
import shieldVectors from '../fixtures/shield-vectors.json'

type Rule = typeof shieldVectors[number]['rule']

function formatSchedules(schedules: Rule['schedules']) {
  const expressions = schedules?.map(({ weekdays, startMinute, endMinute }) =>
    `Schedule(listOf(${weekdays.join()}), ${startMinute}, ${endMinute})`)
  return expressions ? `listOf(${expressions.join()})` : 'null'
}

function formatRule({ schedules, scheduleChange, unlockedUntil, blockedUntil }: Rule) {
  const change = scheduleChange && `ScheduleChange(${scheduleChange.startAt}, ${formatSchedules(scheduleChange.schedules)})`
  return `ShieldRule("group", listOf("app"), ${formatSchedules(schedules)}, ${change}, ${unlockedUntil}, ${blockedUntil})`
}

const vectorExpressions = shieldVectors.map(({ name, timeZone, now, rule, expected }) =>
  `ShieldVector("${name}", "${timeZone}", "${now}", ${formatRule(rule)}, ${expected})`)

process.stdout.write(`import app.daykeel.screentime.logic.*\nval SHIELD_VECTORS = listOf(${vectorExpressions.join(',\n')})\n`)
