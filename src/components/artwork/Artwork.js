import { memo, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { scenes } from '../../theme/scenes';
import { createLandscape } from './landscape';

const REFLECTION_SCALE = 0.6;

/**
 * A landscape in the palette of `theme`, varied by `seed`.
 *
 * `textHeight` is the distance from the top over which the sky stays dark enough for white text.
 * `waterHeight` is the distance from the horizon to the bottom.
 */
export const Artwork = memo(function Artwork({
  theme,
  seed,
  width,
  height,
  waterHeight = height * 0.32,
  scale = Math.min(width, height * 1.3),
  textHeight,
}) {
  const id = useId().replace(/\W/g, '');
  const scene = scenes[theme];
  const horizonY = height - waterHeight;
  const landscape = createLandscape({ seed, width, horizonY, waterHeight, scale });
  const { sun } = landscape;
  // The glow would lighten the sky behind the text.
  const glowRadius = Math.min(
    sun.radius * 3,
    textHeight ? sun.y - textHeight + sun.radius / 2 : Infinity,
  );
  const hills = landscape.hillPaths.map((path, index) => (
    <Path key={index} d={path} fill={scene.hills[index]} />
  ));

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={scene.skyTop} />
          <Stop
            offset={textHeight ? Math.min(0.95, textHeight / horizonY) : 0.68}
            stopColor={textHeight ? scene.skyBehindText : scene.skyMiddle}
          />
          <Stop offset={1} stopColor={scene.skyHorizon} />
        </LinearGradient>
        <LinearGradient id={`${id}water`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={scene.waterSurface} />
          <Stop offset={Math.min(0.4, (scale * 0.16) / waterHeight)} stopColor={scene.waterDeep} />
          <Stop offset={1} stopColor={textHeight ? scene.shade : scene.waterDeep} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={scene.light} stopOpacity={0.55} />
          <Stop offset={1} stopColor={scene.light} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={horizonY + 1} fill={`url(#${id}sky)`} />
      {scene.hasStars &&
        landscape.stars.map((star, index) => <Circle key={index} fill={scene.light} {...star} />)}
      <Circle cx={sun.x} cy={sun.y} r={glowRadius} fill={`url(#${id}glow)`} />
      <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={scene.light} />
      {hills}
      <Rect y={horizonY} width={width} height={waterHeight} fill={`url(#${id}water)`} />
      <G
        opacity={0.25}
        transform={`translate(0 ${horizonY * (1 + REFLECTION_SCALE)}) scale(1 ${-REFLECTION_SCALE})`}
      >
        {hills}
      </G>
      {landscape.ripples.map((ripple, index) => (
        <Rect key={index} rx={1} fill={scene.light} {...ripple} />
      ))}
    </Svg>
  );
});
