import app.daykeel.screentime.logic.ForegroundTracker
import app.daykeel.screentime.logic.MS_PER_MINUTE
import app.daykeel.screentime.logic.ShieldRule
import app.daykeel.screentime.logic.TimeRange
import app.daykeel.screentime.logic.UsageEvent
import app.daykeel.screentime.logic.UsageEventType
import app.daykeel.screentime.logic.UsageEventType.PAUSED
import app.daykeel.screentime.logic.UsageEventType.RESUMED
import app.daykeel.screentime.logic.UsageEventType.SCREEN_OFF
import app.daykeel.screentime.logic.UsageEventType.SHUTDOWN
import app.daykeel.screentime.logic.UsageEventType.STARTUP
import app.daykeel.screentime.logic.UsageEventType.STOPPED
import app.daykeel.screentime.logic.appendGap
import app.daykeel.screentime.logic.clipGaps
import app.daykeel.screentime.logic.computeMinutesByDate
import app.daykeel.screentime.logic.findEnforcementGap
import app.daykeel.screentime.logic.groupPackagesByUsageId
import java.time.LocalDate
import java.time.ZoneId

// DST starts on this date, so it has 1,380 minutes.
private val TEST_DATE = LocalDate.parse("2027-03-14")
private val TEST_ZONE = ZoneId.of("America/Los_Angeles")
private val LIMITED_PACKAGES = listOf("video", "social")

private fun toInstant(minute: Int) = TEST_DATE.atStartOfDay(TEST_ZONE).toInstant().toEpochMilli() + minute * MS_PER_MINUTE

private fun toRange(minutes: IntRange) = TimeRange(toInstant(minutes.first), toInstant(minutes.last))

private fun createEvent(
    type: UsageEventType,
    minute: Int,
    packageName: String = "video",
    className: String = "Main",
) = UsageEvent(type, toInstant(minute), packageName, className)

/** Checks the minutes of the limited packages within the first 100 minutes of the test date. */
private fun expectMinutes(
    name: String,
    expected: Double,
    vararg events: UsageEvent,
) = expectEqual(name, computeMinutesByDate(events.toList(), LIMITED_PACKAGES, toRange(0..100), TEST_ZONE).values.sum(), expected)

fun testUsageMinutes() {
    val resume = createEvent(RESUMED, 10)
    val pause = createEvent(PAUSED, 30)
    expectMinutes("counts from resume to pause", 20.0, resume, pause)
    expectMinutes("ignores other packages", 0.0, createEvent(RESUMED, 10, "mail"))
    expectMinutes("counts a duplicated resume once", 20.0, resume, createEvent(RESUMED, 15), pause)
    expectMinutes("ignores an unmatched pause", 20.0, createEvent(PAUSED, 5), resume, pause, createEvent(PAUSED, 40))
    expectMinutes("clips to the start of the range", 30.0, createEvent(RESUMED, -50), pause)
    expectMinutes("counts a resumed activity to the end of the range", 90.0, resume)
    expectMinutes("closes at screen-off", 5.0, resume, createEvent(SCREEN_OFF, 15, "android"))
    expectMinutes("closes at shutdown", 5.0, resume, createEvent(SHUTDOWN, 15, "android"))
    expectMinutes("excludes the time without power", 0.0, resume, createEvent(STARTUP, 80, "android"))
    expectMinutes("closes at a stop without a pause", 5.0, resume, createEvent(STOPPED, 15))
    expectMinutes("keeps another class of the package open", 90.0, resume, createEvent(RESUMED, 30, className = "Player"), pause)
    expectMinutes("ignores the stop of an earlier instance", 90.0, resume, pause, createEvent(RESUMED, 30), createEvent(STOPPED, 30))
    expectMinutes("merges overlapping apps", 30.0, resume, createEvent(RESUMED, 20, "social"), pause, createEvent(PAUSED, 40, "social"))
    expectEqual(
        "splits at local midnight on a DST date",
        computeMinutesByDate(listOf(createEvent(RESUMED, 1370)), LIMITED_PACKAGES, toRange(0..1400), TEST_ZONE),
        mapOf(TEST_DATE to 10.0, LocalDate.parse("2027-03-15") to 20.0),
    )
}

private fun findForegroundPackage(vararg events: UsageEvent): String? {
    val tracker = ForegroundTracker()
    events.forEach { tracker.addEvent(it) }
    return tracker.foregroundPackage
}

fun testForegroundPackage() {
    val resume = createEvent(RESUMED, 1)
    expectEqual("is the last resumed package", findForegroundPackage(resume, createEvent(RESUMED, 2, "mail")), "mail")
    expectEqual(
        "follows a repeated resume",
        findForegroundPackage(resume, createEvent(RESUMED, 2, "mail"), createEvent(RESUMED, 3)),
        "video",
    )
    expectEqual("is null after screen-off", findForegroundPackage(resume, createEvent(SCREEN_OFF, 2, "android")), null)
}

private fun findShieldedPackage(vararg events: UsageEvent): String? {
    val tracker = ForegroundTracker()
    events.forEach { tracker.addEvent(it) }
    return tracker.findShieldedPackage("daykeel") { it in LIMITED_PACKAGES }
}

fun testShieldedPackage() {
    val resume = createEvent(RESUMED, 1)
    val mailResume = createEvent(RESUMED, 3, "mail")
    expectEqual("is the limited app beside a later one in split screen", findShieldedPackage(resume, mailResume), "video")
    expectEqual("is null once the limited app is paused", findShieldedPackage(resume, createEvent(PAUSED, 2), mailResume), null)
    expectEqual("is null while the pause screen is in front", findShieldedPackage(resume, createEvent(RESUMED, 2, "daykeel")), null)
}

fun testTotalUsage() {
    val rules = listOf("first", "second").map { ShieldRule(it, listOf("video"), null, null, 0, 0) }
    val events = listOf(createEvent(RESUMED, 10), createEvent(PAUSED, 30))
    expectEqual(
        "counts an app of two groups once in the total",
        groupPackagesByUsageId(rules).mapValues { computeMinutesByDate(events, it.value, toRange(0..100), TEST_ZONE).values.sum() },
        mapOf("first" to 20.0, "second" to 20.0, "total" to 20.0),
    )
}

private fun findGap(
    vararg events: UsageEvent,
    downtimeMinutes: IntRange = 0..600,
) = findEnforcementGap(events.toList(), LIMITED_PACKAGES, toRange(downtimeMinutes))

fun testEnforcementGaps() {
    expectEqual("has no gap while the phone is off", findGap(), null)
    expectEqual("has no gap for an overnight reboot", findGap(createEvent(RESUMED, 200, "com.android.settings", "FallbackHome")), null)
    expectEqual("has a gap when an open app outlasts the service", findGap(createEvent(PAUSED, 40))?.startAt, toInstant(40))
    expectEqual("tolerates use just before the restart", findGap(createEvent(RESUMED, 599)), null)
    expectEqual(
        "spans the use during the downtime",
        findGap(createEvent(RESUMED, 100), createEvent(RESUMED, 200)),
        TimeRange(toInstant(100), toInstant(200) + 1),
    )
    expectEqual("is the whole downtime once events have expired", findGap(downtimeMinutes = 0..9000), toRange(0..9000))
    expectEqual("extends a gap that continues", appendGap(listOf(toRange(0..1)), toRange(1..2)), listOf(toRange(0..2)))
    expectEqual("keeps a later gap separate", appendGap(listOf(toRange(0..1)), toRange(5..6)).size, 2)
    expectEqual("drops the future part of gaps", clipGaps(listOf(toRange(0..90), toRange(95..99)), toInstant(10)), listOf(toRange(0..10)))
}
