import path from 'node:path';
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { findKeyNames, listFiles, readText, readXml } from './project-files';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

const { manifest } = readXml(MANIFEST_PATH);
const { application } = manifest;
const appGradle = readText('android/app/build.gradle');
const mainActivity = readText(
  'android/app/src/main/java/com/swathmap/MainActivity.kt',
);

const listPermissions = mergeRule =>
  manifest['uses-permission']
    .filter(({ node }) => node === mergeRule)
    .map(({ name }) => name.replace('android.permission.', ''))
    .sort();

describe('identity', () => {
  it("has the app's name, id and version", () => {
    expect(readXml(`${RESOURCES}/values/strings.xml`).resources.string).toEqual(
      { name: 'app_name', '#text': displayName },
    );
    expect(mainActivity).toContain(`COMPONENT_NAME = "${componentName}"`);
    expect(appGradle).toContain('applicationId "com.swathmap"');
    expect(appGradle).toContain(`versionName "${version}"`);
  });

  it('is portrait and edge to edge', () => {
    expect(application.activity.screenOrientation).toBe('portrait');
    expect(readText('android/gradle.properties')).toContain(
      'edgeToEdgeEnabled=true',
    );
  });

  it('packages every font family that the typography names', () => {
    const [, assetDirectory] = appGradle.match(/assets\.srcDir "(.+)"/);
    const fontFamilies = readText('stylesheets/typography.ts').match(
      /Inter-\w+/g,
    );
    expect(
      listFiles(path.join('android/app', assetDirectory, 'fonts')),
    ).toEqual(
      expect.arrayContaining(fontFamilies.map(family => `${family}.ttf`)),
    );
  });

  it('defines every resource that XML or the tracking notification refers to', () => {
    const resourcePaths = listFiles(RESOURCES).filter(path.extname);
    const xmlPaths = resourcePaths
      .filter(file => file.endsWith('.xml'))
      .map(file => `${RESOURCES}/${file}`);
    const fileResources = resourcePaths.map(
      file => `${path.dirname(file).split('-')[0]}/${path.parse(file).name}`,
    );
    const valueResources = xmlPaths
      .flatMap(file => Object.entries(readXml(file).resources ?? {}))
      .flatMap(([type, elements]) =>
        [elements].flat().map(({ name }) => `${type}/${name}`),
      );
    const references = [
      MANIFEST_PATH,
      ...xmlPaths,
      'native/location/tracking-config.ts',
    ]
      .map(readText)
      .join()
      // AppCompat supplies the `abc_` resources.
      .match(/(?<=[@'])(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g);

    expect(references).toContain('drawable/ic_notification');
    expect([...fileResources, ...valueResources]).toEqual(
      expect.arrayContaining(references),
    );
  });
});

describe('permissions', () => {
  it('declares only those that the adapters use', () => {
    expect(listPermissions(undefined)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
    ]);
  });

  it('removes the unused ones that libraries add', () => {
    expect(listPermissions('remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

describe('backup', () => {
  const rules = readXml(
    `${RESOURCES}/${application.dataExtractionRules.slice(1)}.xml`,
  )['data-extraction-rules'];

  it('sends nothing to the cloud', () => {
    expect(application.allowBackup).toBe('false');
    expect(rules['cloud-backup']).toEqual({
      exclude: ['root', 'database', 'file', 'sharedpref', 'external'].map(
        domain => ({ domain, path: '.' }),
      ),
    });
  });

  it('transfers the database and photos directly to a new phone', () => {
    const [, photoDirectory] = readText('native/photo-storage.ts').match(
      /DocumentDirectoryPath}\/(\w+)/,
    );
    expect(rules['device-transfer'].include).toEqual([
      { domain: 'database', path: '.' },
      { domain: 'file', path: photoDirectory },
    ]);
  });
});

describe('libraries', () => {
  it('share one version of Play services location', () => {
    const rootGradle = readText('android/build.gradle');
    expect(rootGradle).toContain('playServicesLocationVersion = "21.3.0"');
    expect(rootGradle).toContain(
      'googlePlayServicesLocationVersion = "21.3.0"',
    );
  });

  it('get the fragment factory of react-native-screens before state is restored', () => {
    expect(mainActivity).toMatch(
      /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});

describe('keys', () => {
  it('reach the manifest and the initial props', () => {
    expect(application['meta-data']).toEqual([
      { name: 'com.google.android.geo.API_KEY', value: '${mapsKey}' },
      {
        name: 'com.transistorsoft.locationmanager.license',
        value: '${geolocationLicense}',
      },
    ]);
    expect(appGradle.match(/(?<=manifestPlaceholders\[")\w+/g)).toEqual([
      'mapsKey',
      'geolocationLicense',
    ]);
    expect(mainActivity).toContain(
      'putBoolean("hasMapsKey", BuildConfig.HAS_MAPS_KEY)',
    );
  });

  it('are all in the example file, from which the release check takes its names', () => {
    expect(findKeyNames('android/keys.example.properties')).toEqual(
      findKeyNames('android/app/build.gradle'),
    );
  });

  it('never sign a release with the debug key', () => {
    expect(appGradle).toMatch(
      /release {\s+signingConfig signingConfigs\.release/,
    );
    expect(appGradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
  });
});
