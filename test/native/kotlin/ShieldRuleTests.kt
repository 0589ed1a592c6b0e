import app.daykeel.screentime.logic.ShieldRule
import app.daykeel.screentime.logic.isShieldActive
import java.time.OffsetDateTime
import java.time.ZoneId

data class ShieldVector(
    val name: String,
    val timeZone: String,
    val now: String,
    val rule: ShieldRule,
    val expected: Boolean,
)

fun testShieldVectors() {
    for (vector in SHIELD_VECTORS) {
        val now = OffsetDateTime.parse(vector.now).toInstant().toEpochMilli()
        expectEqual(vector.name, isShieldActive(vector.rule, now, ZoneId.of(vector.timeZone)), vector.expected)
    }
}
