import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from './expo-cli';
import { checkAndroidProject } from './release/check-android-project';
import { checkBundles } from './release/check-bundles';
import { checkIosProject } from './release/check-ios-project';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];

/** Prebuilds a copy of the project, which leaves a developer's android/ and ios/ unchanged. */
function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoCli(['prebuild', projectDirectory, '--no-install']);
}

async function checkRelease(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'planner-release-'));
  try {
    generateNativeProjects(temporaryDirectory);
    await checkAndroidProject(path.join(temporaryDirectory, 'android'));
    checkIosProject(path.join(temporaryDirectory, 'ios'));
    console.log('The Android and iOS projects have the expected configuration.');

    checkBundles(path.join(temporaryDirectory, 'bundles'));
    console.log('The Android and iOS bundles contain no development code.');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

checkRelease().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
