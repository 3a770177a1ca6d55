import { useFormat } from '@jalon/mobile/src/hooks';
import { SPACE, useTheme } from '@jalon/mobile/src/theme';
import { useId, type ReactNode } from 'react';
import type { Point, Size } from './projection';

const STEPS_KM = [0.1, 0.2, 0.5, 1, 2, 5, 10, 25, 50, 100, 250, 500, 1000, 2500];
const MIN_STEP_PIXELS = 44;
const RINGS = [1, 2, 3, 4, 5, 6];

interface Props {
  size: Size;
  centre: Point;
  pixelsPerKm: number;
}

/** A grid, rings around the centre and a scale bar, all with the same round step. */
export function MapGround({ size, centre, pixelsPerKm }: Props): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const grid = useId();
  const stepKm = STEPS_KM.find((km) => km * pixelsPerKm >= MIN_STEP_PIXELS) ?? 5000;
  const step = stepKm * pixelsPerKm;
  const baseline = size.height - SPACE.md;
  return (
    <svg aria-hidden {...size} fontFamily="Roboto, Helvetica, Arial, sans-serif" fontSize={11}>
      <pattern id={grid} {...centre} width={step} height={step} patternUnits="userSpaceOnUse">
        <path
          d={`M ${step} 0 H 0 V ${step}`}
          fill="none"
          stroke={theme.background}
          strokeWidth={2}
        />
      </pattern>
      <rect {...size} fill={theme.accentTint} opacity={0.6} />
      <rect {...size} fill={`url(#${grid})`} />
      <g fill={theme.accent} fillOpacity={0.015} stroke={theme.accent} strokeOpacity={0.25}>
        {RINGS.map((ring) => (
          <circle key={ring} cx={centre.x} cy={centre.y} r={ring * step} strokeDasharray="3 4" />
        ))}
      </g>
      <path
        d={`M ${SPACE.md} ${baseline - 5} v 5 h ${step} v -5`}
        fill="none"
        stroke={theme.text}
      />
      <text x={SPACE.lg} y={baseline - 6} fill={theme.text}>
        {format.distance(stepKm)}
      </text>
      <text x={SPACE.md} y={SPACE.xl} fill={theme.text}>
        ▲ N
      </text>
    </svg>
  );
}
