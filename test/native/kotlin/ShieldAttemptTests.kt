import app.daykeel.screentime.logic.ShieldAttempt
import app.daykeel.screentime.logic.ShieldStage
import app.daykeel.screentime.logic.ShieldStage.FAILED
import app.daykeel.screentime.logic.ShieldStage.OVERLAY
import app.daykeel.screentime.logic.ShieldStage.PAUSE_SCREEN
import app.daykeel.screentime.logic.advanceShieldAttempt
import app.daykeel.screentime.logic.catchSystemRefusal

/** Advances an attempt on the package "video" whose [stage] started at 0. */
private fun advanceStage(
    stage: ShieldStage,
    now: Long,
    shieldedPackage: String? = "video",
    isOverlayVisible: Boolean = false,
) = advanceShieldAttempt(ShieldAttempt("video", stage, 0), shieldedPackage, isOverlayVisible, now)

fun testShieldAttempts() {
    expectEqual("starts with the pause screen", advanceShieldAttempt(null, "video", false, 0)?.stage, PAUSE_SCREEN)
    expectEqual("waits for the pause screen", advanceStage(PAUSE_SCREEN, 1_999), ShieldAttempt("video", PAUSE_SCREEN, 0))
    expectEqual("shows the overlay when the app stays in front", advanceStage(PAUSE_SCREEN, 2_000)?.stage, OVERLAY)
    expectEqual("keeps a visible overlay", advanceStage(OVERLAY, 600_000, isOverlayVisible = true)?.stage, OVERLAY)
    expectEqual("fails when the overlay does not appear", advanceStage(OVERLAY, 10_000)?.stage, FAILED)
    expectEqual("repeats the failure every minute", advanceStage(FAILED, 60_000), ShieldAttempt("video", FAILED, 60_000))
    expectEqual("ends when the app leaves the foreground", advanceStage(OVERLAY, 1, shieldedPackage = null), null)
    expectEqual("restarts for another app", advanceStage(OVERLAY, 1, "social"), ShieldAttempt("social", PAUSE_SCREEN, 1))
}

fun testSystemRefusals() {
    expectEqual("returns null for an accepted start", catchSystemRefusal {}, null)
    expectEqual("returns a refused background start", catchSystemRefusal { error("not allowed") }?.message, "not allowed")
    expectEqual("returns a missing permission", catchSystemRefusal { throw SecurityException("denied") }?.message, "denied")
    expectEqual("rethrows other exceptions", runCatching { catchSystemRefusal { require(false) } }.isFailure, true)
}
