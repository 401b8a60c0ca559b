import path from 'node:path';
import { PermissionsAndroid } from 'react-native';
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { findKeyNames, listFiles, readText, readXml } from './project-files';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

const RUNTIME_PERMISSIONS = Object.keys(PermissionsAndroid.PERMISSIONS);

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
  it("has the app's name and version", () => {
    expect(readXml(`${RESOURCES}/values/strings.xml`).resources.string).toEqual(
      { name: 'app_name', '#text': displayName },
    );
    expect(mainActivity).toContain(`COMPONENT_NAME = "${componentName}"`);
    expect(appGradle).toContain(`versionName "${version}"`);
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
  it('include each one that the adapters request', () => {
    const requestedNames = readText('native/permission-client.ts').match(
      /ACCESS_\w+_LOCATION/g,
    );
    expect(listPermissions(undefined)).toEqual(
      expect.arrayContaining(requestedNames),
    );
  });

  // A library checks a runtime permission before use, but assumes an install-time one.
  it('are removed only if a user could also deny them', () => {
    expect(RUNTIME_PERMISSIONS).toEqual(
      expect.arrayContaining(listPermissions('remove')),
    );
  });
});

describe('backup', () => {
  const rules = readXml(
    `${RESOURCES}/${application.dataExtractionRules.slice(1)}.xml`,
  )['data-extraction-rules'];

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

it('gives each library the one version of Play services location', () => {
  const rootGradle = readText('android/build.gradle');
  const versions = [
    'background-geolocation',
    'geolocation-service',
    'maps',
  ].map(library => {
    const [propertyName] = readText(
      `node_modules/react-native-${library}/android/build.gradle`,
    ).match(/(?<=['"])\w*playServicesLocationVersion/i);
    return rootGradle.match(new RegExp(` ${propertyName} = "(.+)"`))[1];
  });
  expect(new Set(versions).size).toBe(1);
});

describe('keys', () => {
  it('fill every placeholder in the metadata of the manifest', () => {
    expect(appGradle.match(/(?<=manifestPlaceholders\[")\w+/g)).toEqual(
      application['meta-data'].map(({ value }) => value.match(/\w+/)[0]),
    );
  });

  it('are all in the example file, from which the release check takes its names', () => {
    expect(findKeyNames('android/keys.example.properties')).toEqual(
      findKeyNames('android/app/build.gradle'),
    );
  });
});
