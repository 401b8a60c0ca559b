import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { listFiles, listPodspecs, readText, runCommand } from './project-files';

const runReactNativeCli = (...cliArguments) =>
  runCommand(
    process.execPath,
    'node_modules/react-native/cli.js',
    ...cliArguments,
  );

const libraryNames = listPodspecs().map(({ name }) => name);

describe('autolinking', () => {
  const linkedLibraries = JSON.parse(runReactNativeCli('config')).dependencies;
  const readAndroidFile = (name, filePath) => {
    const absolutePath = path.join(
      linkedLibraries[name].platforms.android.sourceDir,
      filePath,
    );
    return fs.existsSync(absolutePath)
      ? fs.readFileSync(absolutePath, 'utf8')
      : '';
  };

  it.each(libraryNames)('links %s on both platforms', name => {
    expect(linkedLibraries[name].platforms).toMatchObject({
      android: { packageInstance: expect.stringMatching(/^new /) },
      ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
    });
  });

  it('finds no library that calls jcenter(), which Gradle 9 lacks', () => {
    expect(
      libraryNames.filter(name =>
        readAndroidFile(name, 'build.gradle').includes('jcenter()'),
      ),
    ).toEqual([]);
  });

  it("merges no permission that the app's manifest neither declares nor removes", () => {
    const findPermissions = manifestText =>
      manifestText.match(/android\.permission\.\w+/g);
    const libraryManifests = libraryNames.map(name =>
      readAndroidFile(name, 'src/main/AndroidManifest.xml'),
    );
    expect(
      findPermissions(readText('android/app/src/main/AndroidManifest.xml')),
    ).toEqual(expect.arrayContaining(findPermissions(libraryManifests.join())));
  });
});

describe('codegen', () => {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'swathmap-codegen-'),
  );
  afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

  it("generates every library's specs for both platforms", () => {
    const expectedFiles = libraryNames
      .map(
        name =>
          JSON.parse(readText(`node_modules/${name}/package.json`))
            .codegenConfig,
      )
      .filter(config => config && !config.includesGeneratedCode)
      .flatMap(({ name }) => [`${name}-generated.cpp`, `${name}-generated.mm`]);

    runReactNativeCli(
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    );

    const generatedFiles = fs
      .readdirSync(outputDirectory, { recursive: true })
      .map(file => path.basename(file))
      .filter(file => file.includes('-generated.'));
    expect(generatedFiles.sort()).toEqual(expectedFiles.sort());
  });
});

describe.each(listFiles('patches'))('patch %s', fileName => {
  it('matches the pinned version', () => {
    const [name, version] = path.basename(fileName, '.patch').split('+');
    expect(dependencies[name]).toBe(version);
  });

  it('is applied', () => {
    expect(() =>
      runCommand('git', 'apply', '--reverse', '--check', `patches/${fileName}`),
    ).not.toThrow();
  });
});
