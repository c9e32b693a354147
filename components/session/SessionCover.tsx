import type { ReactElement } from 'react';
import TimerCover from '../../assets/art/timer.svg';
import { GUIDED_COVERS } from '../../constants/artwork';
import { findGuidedMeditation } from '../../constants/guidedCatalog';
import { findBuiltInPattern } from '../../constants/patternCatalog';
import type { BreathTiming } from '../../domain/breathPattern';
import type { Session } from '../../domain/session';
import { PatternCover } from '../breath/PatternCover';
import { Cover } from '../common/Cover';

/** Drawn for an imported breath session, whose pattern is unknown. */
const EVEN_TIMING: BreathTiming = { inhaleSec: 1, holdInSec: 0, exhaleSec: 1, holdOutSec: 0 };

interface SessionCoverProps {
  session: Pick<Session, 'kind' | 'refId' | 'plan'>;
  size: number;
}

export function SessionCover({
  session: { kind, refId, plan },
  size,
}: SessionCoverProps): ReactElement {
  if (kind === 'breath') {
    const timing =
      plan?.kind === 'breath' ? plan.timing : (findBuiltInPattern(refId) ?? EVEN_TIMING);
    return <PatternCover patternId={refId} size={size} timing={timing} />;
  }
  const meditation = findGuidedMeditation(refId);
  return <Cover artwork={meditation ? GUIDED_COVERS[meditation.id] : TimerCover} size={size} />;
}
