import { assertProductionSources } from '../../scripts/bundle-sources';
import { PROJECT_ROOT, readText, resolvePath } from './project-files';

describe('assertProductionSources', () => {
  const checkBundleWith = sourcePath => () =>
    assertProductionSources(PROJECT_ROOT, [
      resolvePath('index.js'),
      resolvePath(sourcePath),
    ]);

  it.each(['dev/main.tsx', 'test/fakes/clock.ts', 'scripts/icons.ts'])(
    'rejects %s',
    sourcePath => {
      expect(checkBundleWith(sourcePath)).toThrow(sourcePath);
    },
  );

  it.each(['node_modules/library/dev/index.js', 'device.ts'])(
    'accepts %s',
    sourcePath => {
      expect(checkBundleWith(sourcePath)).not.toThrow();
    },
  );

  it('rejects sources under another root', () => {
    expect(() =>
      assertProductionSources(PROJECT_ROOT, ['/other/index.js']),
    ).toThrow('must include index.js');
  });
});

describe.each([
  ['android/keys.properties', 'android/keys.example.properties'],
  ['ios/Keys.xcconfig', 'ios/Keys.example.xcconfig'],
])('%s', (keysPath, examplePath) => {
  it('is ignored by Git', () => {
    expect(readText('.gitignore').split(/\r?\n/)).toContain(`/${keysPath}`);
  });

  it('has an example without values', () => {
    expect(readText(examplePath)).not.toMatch(/^SWATHMAP_\w+ *= *\S/m);
  });
});
