// Builds the release bundle of each platform into build/ and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const compilerDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const compilerPath = `node_modules/hermes-compiler/hermesc/${compilerDirectory}/hermesc`;

function runProgram(program: string, ...programArguments: string[]): void {
  execFileSync(program, programArguments, { stdio: 'inherit' });
}

for (const platform of ['android', 'ios']) {
  const bundlePath = `build/${platform}.bundle`;
  const bytecodePath = `build/${platform}.hbc`;
  mkdirSync('build', { recursive: true });
  // The options match the native release builds, which leave minification to Hermes and keep
  // debug information in a source map.
  runProgram(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  runProgram(
    compilerPath,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  );
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}
