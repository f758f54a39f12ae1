import { spawnSync } from 'node:child_process';

// React Native ships the Hermes compiler for macOS, Windows and x64 Linux only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const bytecodeOption = hasHermesCompiler ? '' : '--no-bytecode';

const { status } = spawnSync(
  `expo export --platform ios --platform android --output-dir dist ${bytecodeOption}`,
  { shell: true, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
