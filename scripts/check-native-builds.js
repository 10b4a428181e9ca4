// Generates both native projects and both production bundles in a temporary directory, and checks them.
// It compiles no native code, so it needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './nativeChecks/androidProject.js';
import { checkAutolinking } from './nativeChecks/autolinking.js';
import { checkBundle } from './nativeChecks/bundles.js';
import { exportBundle, generateNativeProjects, resolveLinkedPackages } from './nativeChecks/expoCommands.js';
import { checkIosProject } from './nativeChecks/iosProject.js';

function reportProblems(checkName, problems) {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${checkName}`);
  problems.forEach((problem) => console.log(`     ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'dogear-native-'));
try {
  const linkedPackages = { ios: resolveLinkedPackages('ios'), android: resolveLinkedPackages('android') };
  reportProblems('autolinking', checkAutolinking(linkedPackages));

  const projectDirectory = generateNativeProjects(join(outputDirectory, 'project'));
  reportProblems('iOS project', checkIosProject(join(projectDirectory, 'ios')));
  reportProblems(
    'Android project',
    await checkAndroidProject(join(projectDirectory, 'android'), linkedPackages.android),
  );

  for (const platform of ['ios', 'android']) {
    reportProblems(
      `${platform} bundle`,
      checkBundle(exportBundle(platform, join(outputDirectory, platform))),
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
