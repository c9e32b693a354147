import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getCycleSec, type BreathTiming } from '../../domain/breathPattern';

interface PatternCurveProps {
  timing: BreathTiming;
  width: number;
  height: number;
  color: string;
  strokeWidth: number;
}

function createCurvePath({ timing, width, height, strokeWidth }: PatternCurveProps): string {
  const top = strokeWidth / 2;
  const bottom = height - strokeWidth / 2;
  const widthPerSec = (width - strokeWidth) / (getCycleSec(timing) || 1);

  function createSlope(durationSec: number, rise: number): string {
    const run = durationSec * widthPerSec;
    return `c${run / 2} 0 ${run / 2} ${rise} ${run} ${rise}`;
  }

  return [
    `M${strokeWidth / 2} ${bottom}`,
    createSlope(timing.inhaleSec, top - bottom),
    `h${timing.holdInSec * widthPerSec}`,
    createSlope(timing.exhaleSec, bottom - top),
    `h${timing.holdOutSec * widthPerSec}`,
  ].join('');
}

/** One breath as a line that rises with the inhale and falls with the exhale. */
export function PatternCurve(props: PatternCurveProps): ReactElement {
  return (
    <Svg height={props.height} width={props.width}>
      <Path
        d={createCurvePath(props)}
        fill="none"
        stroke={props.color}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={props.strokeWidth}
      />
    </Svg>
  );
}
