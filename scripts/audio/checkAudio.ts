// Usage: npm run audio:check
import { checkCues } from './check/cues';
import { checkNarrations } from './check/narrations';
import { formatResult } from './check/report';
import { checkTotalSize } from './check/size';
import { checkSounds } from './check/sounds';

const results = [...checkCues(), ...checkSounds(), ...checkNarrations(), checkTotalSize()];
const failedCount = results.filter(({ defects }) => defects.length > 0).length;
const closingLine = `audio: ${results.length - failedCount} passed, ${failedCount} failed`;

process.stdout.write(`${[...results.map(formatResult), closingLine].join('\n')}\n`);
process.exitCode = failedCount > 0 ? 1 : 0;
