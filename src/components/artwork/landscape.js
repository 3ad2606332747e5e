import { createSeededRandom } from '../../domain/seededRandom';

const HILL_SEGMENT_COUNT = 32;
const RIPPLE_COUNT = 5;
const STAR_COUNT = 36;

/** A smooth ramp from 0 to 1 as `value` goes from 0 to 1. */
function applySmoothStep(value) {
  const clamped = Math.min(1, Math.max(0, value));
  return clamped * clamped * (3 - 2 * clamped);
}

/** `getElevation` maps a horizontal position from 0 to 1 to a height above `horizonY`. */
function createHillPath(width, horizonY, getElevation) {
  const points = Array.from({ length: HILL_SEGMENT_COUNT + 1 }, (_, index) => {
    const position = index / HILL_SEGMENT_COUNT;
    return `L${(position * width).toFixed(1)} ${(horizonY - getElevation(position)).toFixed(1)}`;
  });
  return `M0 ${horizonY} ${points.join(' ')} L${width} ${horizonY}Z`;
}

/**
 * Computes the shapes of a sun over hills and water. The same `seed` gives the same landscape.
 * `scale` is the length that the sun and the hills are proportional to.
 */
export function createLandscape({ seed, width, horizonY, waterHeight, scale }) {
  const getRandom = createSeededRandom(seed);
  const getBetween = (min, max) => min + getRandom() * (max - min);

  const sunPosition = getBetween(0.42, 0.68);
  const sun = { x: sunPosition * width, y: horizonY - scale * 0.125, radius: scale * 0.07 };

  const ridgePhase = getBetween(0, 2 * Math.PI);
  const leftHeight = scale * getBetween(0.11, 0.16);
  const rightHeight = scale * getBetween(0.07, 0.11);
  const hillPaths = [
    (x) => scale * (0.05 + 0.1 * Math.abs(x - sunPosition) + 0.012 * Math.sin(9 * x + ridgePhase)),
    (x) => leftHeight * applySmoothStep((sunPosition + 0.08 - x) / (sunPosition + 0.04)),
    (x) => rightHeight * applySmoothStep((x - sunPosition + 0.08) / (1.08 - sunPosition)),
  ].map((getElevation) => createHillPath(width, horizonY, getElevation));

  const rippleGap = Math.min(scale * 0.02, waterHeight / (RIPPLE_COUNT + 2));
  const ripples = Array.from({ length: RIPPLE_COUNT }, (_, index) => {
    const rippleWidth = scale * (0.17 - index * 0.025);
    return {
      x: sun.x - rippleWidth / 2 + scale * getBetween(-0.015, 0.015),
      y: horizonY + rippleGap * (index + 0.7),
      width: rippleWidth,
      height: Math.max(0.7, scale * 0.005),
      opacity: 0.6 - index * 0.12,
    };
  });

  const stars = Array.from({ length: STAR_COUNT }, () => ({
    cx: getBetween(0, width),
    cy: getBetween(0, sun.y),
    r: getBetween(0.4, 1.1) * Math.min(1, scale / 160),
    opacity: getBetween(0.2, 0.6),
  }));

  return { sun, hillPaths, ripples, stars };
}
