/** Exports the iOS and Android bundles and checks their size and that they contain no development code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../frontend');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|frontend\/test)\/|\/node_modules\/(react-native-web|@litertjs)\//;

function exportBundles(outputDirectory: string): void {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, API_URL: 'https://example.org', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`No Hermes bundle in ${bundleDirectory}`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes('/frontend/index.ts')) {
    throw new Error(`The ${platform} source map does not list /frontend/index.ts`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }

  const sizeBytes = statSync(bundlePath).size;
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle must be <= ${MAX_BUNDLE_BYTES} bytes, got ${sizeBytes}`);
  }
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pitchoun-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
