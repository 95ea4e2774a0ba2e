// Exports the release entry for iOS and Android, and fails if a bundle contains development code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from '../dev/node/expoCli';

import { findForbiddenSources } from './bundleSources';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const BYTES_PER_MEGABYTE = 1_000_000;

/** The Hermes compiler's only Linux binary is for x64. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: Platform): void {
  const bundlePath = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  const forbiddenSources = findForbiddenSources(sources);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${platform} bundle contains development files: ${forbiddenSources.join(', ')}`,
    );
  }
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / BYTES_PER_MEGABYTE;
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB of ${format}, ${sources.length} modules, no development file`,
  );
}

async function bundleRelease(): Promise<void> {
  await runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      '--source-maps',
    ],
    ROOT_DIRECTORY,
  );
  PLATFORMS.forEach(checkBundle);
}

void bundleRelease();
