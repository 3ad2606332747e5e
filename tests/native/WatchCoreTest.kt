import app.stillbrook.wear.core.BreathingPattern
import app.stillbrook.wear.core.Phase
import app.stillbrook.wear.core.SessionLog
import app.stillbrook.wear.core.SessionPlan
import app.stillbrook.wear.core.Step
import app.stillbrook.wear.core.TimedLine
import app.stillbrook.wear.core.Verse
import app.stillbrook.wear.core.WatchContext
import app.stillbrook.wear.core.planBreathing
import app.stillbrook.wear.core.planMeditation
import java.time.LocalDate
import java.time.ZonedDateTime
import kotlin.math.abs

// scripts/native/checkKotlin.js generates VECTORS from watchVectors.json and runs main.

private typealias JsonObject = Map<*, *>

private fun JsonObject.getInt(key: String) = get(key) as Int

private fun JsonObject.getString(key: String) = get(key) as String

private fun JsonObject.getObject(key: String) = get(key) as JsonObject

private fun JsonObject.getObjects(key: String) = (get(key) as List<*>).map { it as JsonObject }

private fun buildPlan(vector: JsonObject): SessionPlan {
    if (vector.containsKey("verse")) {
        val verse = vector.getObject("verse")
        val lines = verse.getObjects("lines").map { TimedLine(it.getString("text"), it.getInt("durationSec")) }
        return planMeditation(Verse(LocalDate.parse(verse.getString("date")), verse.getString("reference"), lines))
    }
    val pattern =
        with(vector.getObject("pattern")) {
            BreathingPattern(getString("id"), getString("name"), getInt("inhale"), getInt("hold1"), getInt("exhale"), getInt("hold2"))
        }
    return planBreathing(pattern, vector.getInt("minutes"))
}

private var assertionCount = 0

private fun assertEqual(
    description: String,
    expected: Any?,
    actual: Any?,
) {
    check(expected == actual) { "$description: expected $expected, got $actual" }
    assertionCount += 1
}

private fun testTimelinesMatchVectors() {
    for (vector in VECTORS.getObjects("timelines")) {
        val name = vector.getString("name")
        val plan = buildPlan(vector)
        assertEqual("$name, durationSec", vector.getInt("durationSec"), plan.durationSec)
        assertEqual("$name, step count", vector.getInt("stepCount"), plan.steps.size)
        for (sample in vector.getObjects("samples")) {
            val elapsedMs = sample.getInt("elapsedMs").toLong()
            val phase = plan.getStep(elapsedMs).phase
            assertEqual("$name, phase at $elapsedMs ms", sample.getString("phase"), phase.name.lowercase())
        }
    }
}

private fun testLogPayloadsMatchVectors() {
    for (vector in VECTORS.getObjects("logs")) {
        val expected = vector.getObject("payload")
        val startedAt = ZonedDateTime.parse(vector.getString("startedAt"))
        val log = SessionLog(expected.getString("id"), buildPlan(vector), startedAt, vector.getInt("elapsedMs").toLong())
        assertEqual(vector.getString("name"), expected, log.toPayload())
    }
}

private fun testVerseFallsBackToMostRecentEarlierDate() {
    val verses = listOf(10, 11).map { day -> Verse(LocalDate.of(2027, 1, day), "Psalm 23:1", emptyList()) }
    val context = WatchContext(hapticsOn = true, patterns = emptyList(), verses = verses)
    assertEqual("before the first verse", null, context.selectVerse(LocalDate.of(2027, 1, 9)))
    assertEqual("on a verse's date", verses[0], context.selectVerse(LocalDate.of(2027, 1, 10)))
    assertEqual("after the last verse", verses[1], context.selectVerse(LocalDate.of(2027, 1, 12)))
}

private fun testCircleGrowsOnInhaleAndShrinksOnExhale() {
    val inhale = Step(Phase.INHALE, durationSec = 4, startSec = 10)
    val exhale = inhale.copy(phase = Phase.EXHALE)
    assertEqual("inhale", listOf(0f, 1f), listOf(10_000L, 14_000L).map(inhale::getExpansion))
    assertEqual("exhale", listOf(1f, 0f), listOf(10_000L, 14_000L).map(exhale::getExpansion))
    assertEqual("midpoint", true, abs(inhale.getExpansion(12_000) - 0.5f) < 0.001f)
}

fun main() {
    testTimelinesMatchVectors()
    testLogPayloadsMatchVectors()
    testVerseFallsBackToMostRecentEarlierDate()
    testCircleGrowsOnInhaleAndShrinksOnExhale()
    println("$assertionCount Kotlin assertions passed")
}
