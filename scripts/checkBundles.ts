/** Exports the native bundles, and fails on faults that the browser preview cannot show. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const RELEASE_DIRECTORY = path.resolve('build/bundles');
// Expo requires the output directory to be inside the project root.
const DEV_DIRECTORY = path.resolve('dev/.expo/bundles');
// Metro caches inlined settings under TMPDIR. The example values must not reach a real build.
const CACHE_DIRECTORY = path.resolve('node_modules/.cache/check-bundles');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 6_000_000;
const EXPECTED_FONTS = ['Ionicons', 'Onest_400Regular', 'Onest_500Medium', 'Onest_600SemiBold'];
/** A class that the components use. It is in NativeWind's data only if Tailwind scanned them. */
const SAMPLE_CLASS_NAME = 'rounded-card';

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function exportBundles(projectDirectory: string, outputDirectory: string, flags: string[]): void {
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const args = ['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory, ...flags];
  execFileSync('npx', ['expo', 'export', ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...parseEnv(readFileSync('.env.example', 'utf8')),
      TMPDIR: CACHE_DIRECTORY,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findBundleFile(outputDirectory: string, platform: string, extension: string): string {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${directory} has no ${extension} file.`);
  return path.join(directory, fileName);
}

function readSourceMap(outputDirectory: string, platform: string): SourceMap {
  return JSON.parse(readFileSync(findBundleFile(outputDirectory, platform, '.map'), 'utf8'));
}

function hasCompiledStyles({ sourcesContent }: SourceMap): boolean {
  return sourcesContent.some(
    (content) => content?.includes('"$compiled"') && content.includes(`"${SAMPLE_CLASS_NAME}"`),
  );
}

function listBundledFonts(): string[] {
  const assets: Record<string, { name: string; type: string }> = JSON.parse(
    readFileSync(path.join(RELEASE_DIRECTORY, 'assetmap.json'), 'utf8'),
  );
  const fonts = Object.values(assets).filter(({ type }) => ['ttf', 'otf'].includes(type));
  return [...new Set(fonts.map(({ name }) => name))].sort();
}

function reportCheck(isPassing: boolean, description: string): void {
  console.log(`${isPassing ? 'pass' : 'FAIL'}  ${description}`);
  if (!isPassing) process.exitCode = 1;
}

exportBundles(
  '.',
  RELEASE_DIRECTORY,
  PLATFORMS.flatMap((platform) => ['--platform', platform]),
);
for (const platform of PLATFORMS) {
  const sourceMap = readSourceMap(RELEASE_DIRECTORY, platform);
  const devSources = sourceMap.sources.filter((source) => /^\/?dev\//.test(source));
  const byteCount = statSync(findBundleFile(RELEASE_DIRECTORY, platform, '.hbc')).size;
  reportCheck(
    devSources.length === 0,
    `${platform}: modules from dev/: [${devSources.join(', ')}]`,
  );
  reportCheck(hasCompiledStyles(sourceMap), `${platform}: NativeWind styles are compiled in`);
  reportCheck(
    byteCount <= MAX_BYTECODE_BYTES,
    `${platform}: ${byteCount} bytes of bytecode, limit ${MAX_BYTECODE_BYTES}`,
  );
}
const fonts = listBundledFonts();
reportCheck(fonts.join() === EXPECTED_FONTS.join(), `fonts: [${fonts.join(', ')}]`);

exportBundles('dev', DEV_DIRECTORY, ['--platform', 'android', '--no-bytecode']);
reportCheck(
  hasCompiledStyles(readSourceMap(DEV_DIRECTORY, 'android')),
  'dev entry, android: NativeWind styles are compiled in',
);
