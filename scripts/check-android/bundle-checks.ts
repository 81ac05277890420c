import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { before, describe, it } from 'node:test';

import { runCommand } from './expo-commands';

const OUTPUT_DIRECTORY = 'build/android-export';
const BUNDLE_DIRECTORY = `${OUTPUT_DIRECTORY}/_expo/static/js/android`;
const MAX_BYTECODE_BYTES = 4_500_000;

void describe('Android bundle', () => {
  let bytecodePath: string;
  let sourcePaths: string[];

  before(() => {
    runCommand('expo', [
      'export',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ]);
    const bytecodeName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith('.hbc'));
    bytecodePath = `${BUNDLE_DIRECTORY}/${bytecodeName}`;
    const sourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
      sources: string[];
    };
    sourcePaths = sourceMap.sources;
  });

  void it('contains both roots and the Kotlin binding', () => {
    for (const sourcePath of [
      '/app/main-root.tsx',
      '/app/alarm-root.tsx',
      '/modules/sms-alarm/index.ts',
    ]) {
      assert.ok(sourcePaths.includes(sourcePath), sourcePath);
    }
  });

  void it('contains no development or test code', () => {
    const pattern = /^\/(dev|test|e2e|benchmarks|node_modules\/(sql\.js|react-native-web))\//;
    assert.deepEqual(
      sourcePaths.filter((sourcePath) => pattern.test(sourcePath)),
      [],
    );
  });

  void it('compiles to at most 4.5 MB of Hermes bytecode', (context) => {
    const { size } = statSync(bytecodePath);
    context.diagnostic(`Hermes bytecode: ${size} bytes`);
    assert.ok(size <= MAX_BYTECODE_BYTES, `${size} bytes exceeds ${MAX_BYTECODE_BYTES}`);
  });
});
