// Runs a recorded track through the app's walk recorder. The last line is the distance in meters.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { computeStrideM } from '../../src/models/activity';
import { isUsableFix } from '../../src/models/walk/fix';
import { replayTrack } from '../gps/replay';
import { parseTrackFile } from '../gps/trackFile';

const usage = 'usage: npm run replay-track -- FILE.csv [--step-count N] [--stride-m M]';
const defaultHeightCm = 170;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'step-count': { type: 'string' }, 'stride-m': { type: 'string' } },
  });
  const stepCount = values['step-count'] === undefined ? undefined : Number(values['step-count']);
  const strideM = Number(values['stride-m'] ?? computeStrideM(defaultHeightCm));
  const [file] = positionals;
  if (!file || positionals.length > 1) {
    throw new Error(usage);
  }
  if (stepCount !== undefined && !(Number.isInteger(stepCount) && stepCount >= 0)) {
    throw new Error('--step-count must be an integer of at least 0');
  }
  if (!(strideM > 0 && Number.isFinite(strideM))) {
    throw new Error('--stride-m must be a positive number');
  }
  // npm runs a script in the project's root; INIT_CWD is where the command was typed.
  return { path: resolve(process.env.INIT_CWD ?? '', file), stepCount, strideM };
}

async function main() {
  const { path, ...options } = parseOptions();
  const fixes = parseTrackFile(readFileSync(path, 'utf8'));
  const walk = await replayTrack(fixes, options);
  console.log(`fixes: ${fixes.length}, usable: ${fixes.filter(isUsableFix).length}`);
  console.log(
    `duration: ${walk.durationS} s, steps: ${walk.steps}, route points: ${walk.path?.coordinates.length ?? 0}`,
  );
  console.log(walk.distanceM);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
