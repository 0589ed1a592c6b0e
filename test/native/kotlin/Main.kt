import kotlin.system.exitProcess

private var testCount = 0
private var failureCount = 0

fun <Value> expectEqual(
    name: String,
    actual: Value,
    expected: Value,
) {
    testCount++
    if (actual == expected) return
    failureCount++
    println("FAIL $name: expected $expected, got $actual")
}

fun main() {
    testShieldVectors()
    testUsageMinutes()
    testForegroundPackage()
    testShieldedPackage()
    testTotalUsage()
    testEnforcementGaps()
    testShieldAttempts()
    testSystemRefusals()
    println("Kotlin: ${testCount - failureCount} of $testCount tests passed")
    exitProcess(if (failureCount == 0) 0 else 1)
}
