// Exports the iOS and Android release bundles to dist/, prints their sizes, and exits with 1 if one
// contains development code or a font that the app does not use.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|e2e|benchmarks)\/|^\/?src\/.*__tests__/;
const RELEASE_SOURCE = /^\/?src\/bootstrap\/app\.tsx$/;
/** Four text fonts and Ionicons. */
const EXPECTED_FONT_COUNT = 5;

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function formatTotalSize(relativePaths: string[]): string {
  const sizes = relativePaths.map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size);
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(1)} MB`;
}

function listViolations({ bundle, assets }: PlatformExport): string[] {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.some((source) => RELEASE_SOURCE.test(source)))
    violations.push(`has no source that matches ${RELEASE_SOURCE}`);
  if (fontCount !== EXPECTED_FONT_COUNT)
    violations.push(`has ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}`);
  return violations;
}

const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...exportArguments, '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
  },
);

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformExport> }>('metadata.json');
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  const assetPaths = platformExport.assets.map((asset) => asset.path);
  console.log(
    `${platform}: bundle ${formatTotalSize([platformExport.bundle])}, assets ${formatTotalSize(assetPaths)}`,
  );
  for (const violation of listViolations(platformExport)) {
    console.error(`The ${platform} release export ${violation}`);
    process.exitCode = 1;
  }
}
