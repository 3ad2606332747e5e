import { parseWatchLog } from '../../src/domain/watchLog';
import vectors from '../native/watchVectors.json';

const validPayload = vectors.logs[0].payload;

test.each([
  ['id', 'not-a-uuid'],
  ['kind', 'devotional'],
  ['title', undefined],
  ['title', 'x'.repeat(201)],
  ['startedAt', 'yesterday'],
  ['startedAt', '2027-01-10T07:30:00'],
  ['localDate', '2027-02-30'],
  ['localDate', '2027-01-12'],
  ['durationSec', 0],
  ['durationSec', 601],
  ['durationSec', '57'],
  ['completed', 1],
])('rejects a payload whose %s is %p', (field, value) => {
  const json = JSON.stringify({ ...validPayload, [field]: value });

  expect(() => parseWatchLog(json)).toThrow(field);
});

test.each(['', '{"kind":', 'null', '[]', '57', null])('rejects the JSON text %p', (json) => {
  expect(() => parseWatchLog(json)).toThrow();
});

test('rejects a start time that does not exist', () => {
  const json = JSON.stringify({ ...validPayload, startedAt: '2027-01-10T25:61:00Z' });

  expect(() => parseWatchLog(json)).toThrow();
});

test('ignores a source or mood that the payload claims', () => {
  const json = JSON.stringify({ ...validPayload, source: 'phone', moodAfter: 9 });

  expect(parseWatchLog(json)).toMatchObject({ source: 'watch', moodAfter: null });
});
