/** Runs the steps of a native release build that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { BUILD_DIRECTORY, BUNDLED_DIRECTORY, PROJECT_DIRECTORY } from '../paths';
import { findMissingReferences, listFiles } from './projectReferences';
import { checkSize, findDevelopmentSources } from './releaseRules';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'native');
const PLATFORMS = ['ios', 'android'] as const;
const BYTECODE_LIMIT_MB = 7;
const BUNDLED_DATA_LIMIT_MB = 35;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

function runReactNative(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function assertEmpty(items: string[], message: string): void {
  if (items.length > 0) throw new Error([message, ...items].join('\n  '));
}

function checkReferences(): void {
  assertEmpty(
    findMissingReferences(PROJECT_DIRECTORY),
    `The native projects reference missing files ("npm run build:assets" writes ${BUNDLED_DIRECTORY}):`,
  );
  const sizeBytes = listFiles(BUNDLED_DIRECTORY).reduce(
    (sum, file) => sum + statSync(file).size,
    0,
  );
  console.log(checkSize('Bundled data', sizeBytes, BUNDLED_DATA_LIMIT_MB));
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNative('config')) as AutolinkingConfig;
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
  );
  for (const platform of PLATFORMS) {
    assertEmpty(
      nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]),
      `Autolinking for ${platform} omits:`,
    );
  }
  console.log(`Autolinking: ${nativePackages.length} packages on both platforms`);
}

function checkCodegen(): void {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
  runReactNative('codegen', '--path', '.', '--platform', 'all', '--outputPath', outputPath);
  console.log(`Codegen: ${listFiles(outputPath).length} files`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  // With Hermes, both native builds skip the minifier.
  runReactNative(
    'bundle',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', path.join(OUTPUT_DIRECTORY, platform)],
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assertEmpty(
    findDevelopmentSources(PROJECT_DIRECTORY, sources),
    `The ${platform} release bundle contains development code:`,
  );

  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(
    checkSize(`Bytecode for ${platform}`, statSync(bytecodePath).size, BYTECODE_LIMIT_MB),
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReferences();
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkReleaseBundle);
