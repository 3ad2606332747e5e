/** Positions the lines of a script so that the narration lasts exactly `durationSec`. */
const LEAD_IN_SEC = 1;
const DEFAULT_PAUSE_SEC = 2;
// Shorter pauses pace a breath or a sentence, so they keep their length.
const MIN_STRETCHABLE_PAUSE_SEC = 6;

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Returns the start time of each line. Spare time is divided among the stretchable pauses in
 * proportion to their length, or equally among all pauses if none is stretchable.
 * @param {{speechSec: number, pauseSec?: number}[]} lines
 * @throws if the lines and their minimum pauses exceed `durationSec`
 */
function calculateStartTimes(lines, durationSec) {
  const pausesSec = lines.map(({ pauseSec = DEFAULT_PAUSE_SEC }) => pauseSec);
  const speechSec = sumValues(lines.map((line) => line.speechSec));
  const requiredSec = LEAD_IN_SEC + speechSec + sumValues(pausesSec);
  if (requiredSec > durationSec) {
    throw new Error(
      `script is too long: it needs ${Math.ceil(requiredSec)} s, but durationSec is ` +
        `${durationSec}; remove text or lower pauseSec`,
    );
  }

  const isStretchable = (pauseSec) => pauseSec >= MIN_STRETCHABLE_PAUSE_SEC;
  const weights = pausesSec.some(isStretchable)
    ? pausesSec.map((pauseSec) => (isStretchable(pauseSec) ? pauseSec : 0))
    : pausesSec.map(() => 1);
  const spareSecPerWeight = (durationSec - requiredSec) / sumValues(weights);

  let nextStartSec = LEAD_IN_SEC;
  return lines.map((line, index) => {
    const startSec = nextStartSec;
    nextStartSec += line.speechSec + pausesSec[index] + weights[index] * spareSecPerWeight;
    return startSec;
  });
}

module.exports = { calculateStartTimes };
