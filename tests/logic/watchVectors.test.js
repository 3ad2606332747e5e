import { getPhaseAt, planSession } from '../../src/domain/breathing';
import { isSessionCompleted } from '../../src/domain/sessionLog';
import { parseWatchLog } from '../../src/domain/watchLog';
import vectors from '../native/watchVectors.json';

describe.each(vectors.timelines)('the timeline of $name', (vector) => {
  const { pattern, minutes } = vector;

  test('lasts as long as on the watch', () => {
    expect(planSession(pattern, minutes).totalSec).toBe(vector.durationSec);
  });

  test('has as many phases as on the watch', () => {
    const phaseStarts = Array.from(
      { length: vector.durationSec },
      (_, elapsedSec) => getPhaseAt(pattern, elapsedSec).startSec,
    );

    expect(new Set(phaseStarts).size).toBe(vector.stepCount);
  });

  test.each(vector.samples)('is in $phase at $elapsedMs ms', ({ elapsedMs, phase }) => {
    expect(getPhaseAt(pattern, elapsedMs / 1000).name).toBe(phase);
  });
});

describe.each(vectors.logs)('the payload of $name', ({ payload, pattern, minutes, startedAt }) => {
  test('becomes a watch log with the same values', () => {
    expect(parseWatchLog(JSON.stringify(payload))).toEqual({
      refId: null,
      ...payload,
      startedAt: payload.startedAt.replace('Z', '.000Z'),
      localDate: startedAt.slice(0, 10),
      moodAfter: null,
      source: 'watch',
    });
  });

  test("follows the phone's completion rule", () => {
    const plannedSec = pattern ? planSession(pattern, minutes).totalSec : 60;

    expect(isSessionCompleted(payload.durationSec, plannedSec)).toBe(payload.completed);
  });
});
