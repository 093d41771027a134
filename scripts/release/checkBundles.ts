import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BYTES_IN_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_MB = 5.5;

/** Matches source map paths, which are relative to the project root and start with a slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts|training)\/|\.test\.tsx?$/;

/** Shows that the path format is as assumed, and that each platform has its own health adapter. */
const REQUIRED_SOURCE_BY_PLATFORM = {
  ios: '/platform/health.ts',
  android: '/platform/health.android.ts',
};

type Platform = keyof typeof REQUIRED_SOURCE_BY_PLATFORM;

interface ExportMetadata {
  fileMetadata: Partial<Record<Platform, { bundle: string }>>;
}

const BUILD_HINT =
  'Run `npm run build:phones`. On Arm Linux, which has no Hermes compiler, add `-- --no-bytecode`.';

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

function checkSources(platform: Platform, bundlePath: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const requiredSource = REQUIRED_SOURCE_BY_PLATFORM[platform];
  if (!sources.includes(requiredSource)) return [`The ${platform} bundle lacks ${requiredSource}`];
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
}

function checkSize(platform: Platform, bundlePath: string): string[] {
  if (!bundlePath.endsWith('.hbc')) {
    const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
    if (hasHermesCompiler) return [`The ${platform} bundle is not bytecode. ${BUILD_HINT}`];
    console.log(`${platform} bytecode: size not checked. Check it on x86-64 or macOS.`);
    return [];
  }
  const sizeMb = statSync(bundlePath).size / BYTES_IN_MEGABYTE;
  const summary = `${platform} bytecode: ${sizeMb.toFixed(2)} MB (limit ${BYTECODE_LIMIT_MB} MB)`;
  console.log(summary);
  return sizeMb < BYTECODE_LIMIT_MB ? [] : [summary];
}

export function checkBundles(exportDirectory: string): string[] {
  const metadataPath = join(exportDirectory, 'metadata.json');
  if (!existsSync(metadataPath)) return [`${metadataPath} does not exist. ${BUILD_HINT}`];

  const { fileMetadata } = readJson<ExportMetadata>(metadataPath);
  return (['ios', 'android'] as const).flatMap((platform) => {
    const bundle = fileMetadata[platform]?.bundle;
    if (!bundle) return [`${metadataPath} lists no ${platform} bundle. ${BUILD_HINT}`];
    const bundlePath = join(exportDirectory, bundle);
    return [...checkSources(platform, bundlePath), ...checkSize(platform, bundlePath)];
  });
}
