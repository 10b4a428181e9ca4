import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'modules', 'src/assets'];

function runTool(toolName, toolArguments, workingDirectory = ROOT_DIRECTORY) {
  return execFileSync(join(ROOT_DIRECTORY, 'node_modules/.bin', toolName), toolArguments, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

/** Runs prebuild on a copy, because it writes ios/ and android/ and may edit package.json. */
export function generateNativeProjects(projectDirectory) {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}

export function exportBundle(platform, outputDirectory) {
  // Hermes' compiler has no build for Arm Linux, hence --no-bytecode.
  runTool('expo', [
    'export',
    '--platform',
    platform,
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  return outputDirectory;
}

/** Returns { name, sourceDirectories } for each linked package. `sourceDirectories` is set on Android only. */
export function resolveLinkedPackages(platform) {
  const runAutolinking = (command, platformName) =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', platformName, '--json']));

  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [
    ...modules.map(({ packageName, projects }) => ({
      name: packageName,
      sourceDirectories: projects?.map((project) => project.sourceDir),
    })),
    ...Object.values(dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name, platforms }) => ({
        name,
        sourceDirectories: platforms.android && [platforms.android.sourceDir],
      })),
  ];
}
