import { execFileSync } from 'node:child_process';
import { build, preview } from 'vite';

/** Builds the dev server and the preview once, and serves the preview on a free port. */
export default async function setUpSuite() {
  execFileSync('go', ['-C', 'server', 'build', '-o', '../build/sanpoint-dev', './dev'], {
    stdio: 'inherit',
  });
  const configFile = 'dev/preview/vite.config.mts';
  await build({ configFile, logLevel: 'error' });
  const server = await preview({ configFile, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
