// Prints the file name and text of every recording that a narrator has to make.
// Usage: npx tsx scripts/audio/narration/printPrompts.ts [id...]
import { readScript, selectMeditations } from './meditations';
import { createPrompts, CUE_PROMPTS } from './prompts';

const linePrompts = selectMeditations(process.argv.slice(2)).flatMap(({ id }) =>
  createPrompts(id, readScript(id)),
);
for (const { recordingPath, text } of [...linePrompts, ...CUE_PROMPTS]) {
  console.log(`${recordingPath}\t${text}`);
}
