import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertProductionSources } from './bundle-sources';

const PROJECT_ROOT = path.join(__dirname, '..');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (command: string, commandArguments: string[]): void => {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
};

const buildBundle = (platform: 'android' | 'ios'): void => {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertProductionSources(
    PROJECT_ROOT,
    JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
  );

  runCommand(
    path.join(
      PROJECT_ROOT,
      `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
  );
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(
    `${path.relative(PROJECT_ROOT, bytecodePath)}: ${sizeMb.toFixed(1)} MB`,
  );
};

buildBundle('android');
buildBundle('ios');
