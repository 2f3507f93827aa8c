import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoCli } from '../expo-cli';

const PLATFORMS = ['android', 'ios'] as const;

// Source maps list each module by its path from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/(benchmark|dev|e2e|scripts|test)\//,
  /^\/src\/.*\.test\.tsx?$/,
  /\/node_modules\/(sql\.js|@zip\.js|react-native-web)\//,
];

// The Hermes compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson(directory: string, filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(directory, filePath), 'utf8'));
}

function isDevelopmentSource(source: string): boolean {
  return DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(source));
}

/** Exports both release bundles to `outputDirectory` and throws if either has development code. */
export function checkBundles(outputDirectory: string): void {
  const bytecodeOptions = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpoCli(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeOptions]);

  const { fileMetadata } = readJson(outputDirectory, 'metadata.json') as ExportMetadata;
  for (const platform of PLATFORMS) {
    const sourceMapPath = `${fileMetadata[platform].bundle}.map`;
    const { sources } = readJson(outputDirectory, sourceMapPath) as { sources: string[] };
    assert.ok(sources.includes(ENTRY_SOURCE), `${sourceMapPath} does not list ${ENTRY_SOURCE}.`);

    const developmentSources = sources.filter(isDevelopmentSource);
    assert.ok(
      developmentSources.length === 0,
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}.`,
    );
  }
}
