import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

interface ExpoModule {
  packageName: string;
  /** Apple only. */
  modules?: { class: string }[];
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[]; packages: string[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

/** Runs a binary of the `expo` package offline, and returns its standard output. */
export function runExpoBinary(binaryName: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin', binaryName), ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function listExpoModules(platform: 'apple' | 'android'): ExpoModule[] {
  const output = runExpoBinary('autolinking', ['resolve', '--platform', platform, '--json']);
  return (JSON.parse(output) as { modules: ExpoModule[] }).modules;
}

export function listAndroidLibraryDirectories(): string[] {
  const args = ['react-native-config', '--platform', 'android', '--json'];
  const { dependencies } = JSON.parse(runExpoBinary('autolinking', args)) as ReactNativeConfig;
  const projects = [
    ...listExpoModules('android').flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects.map(({ sourceDir }) => sourceDir);
}
