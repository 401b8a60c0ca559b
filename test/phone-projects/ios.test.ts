import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from 'plist';
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import {
  findKeyNames,
  listFiles,
  readText,
  readXml,
  resolvePath,
} from './project-files';

const infoPlist = plist.parse(readText('ios/Swathmap/Info.plist'));
const appDelegate = readText('ios/Swathmap/AppDelegate.swift');
const podfile = readText('ios/Podfile');
const projectText = readText('ios/Swathmap.xcodeproj/project.pbxproj');

const { objects, rootObject } = parseXcodeProject(projectText);
const getObjects = ids => ids.map(id => objects[id]);
const getConfigurations = owner =>
  getObjects(objects[owner.buildConfigurationList].buildConfigurations);
const project = objects[rootObject];
const [target] = getObjects(project.targets);
const buildPhases = getObjects(target.buildPhases);

const getSourcePath = id => {
  const parentId = Object.keys(objects).find(groupId =>
    objects[groupId].children?.includes(id),
  );
  return parentId
    ? path.join(getSourcePath(parentId), objects[id].path ?? '')
    : resolvePath('ios');
};

describe('identity', () => {
  it("has the app's name, id and version, on portrait iPhones", () => {
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: 'com.swathmap',
      MARKETING_VERSION: version,
      TARGETED_DEVICE_FAMILY: 1,
    };
    expect(
      getConfigurations(target).map(({ buildSettings }) => buildSettings),
    ).toMatchObject([expectedSettings, expectedSettings]);
    expect(infoPlist).toMatchObject({
      CFBundleDisplayName: displayName,
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    });
    expect(appDelegate).toContain(`withModuleName: "${componentName}"`);
  });

  it('has every image of the icon and the launch screen', () => {
    const launchImage = readXml('ios/Swathmap/LaunchScreen.storyboard').document
      .resources.image.name;
    for (const assetName of ['AppIcon.appiconset', `${launchImage}.imageset`]) {
      const directory = `ios/Swathmap/Images.xcassets/${assetName}`;
      const { images } = JSON.parse(readText(`${directory}/Contents.json`));
      expect(listFiles(directory)).toEqual(
        ['Contents.json', ...images.map(image => image.filename)].sort(),
      );
    }
  });
});

describe('Xcode project', () => {
  it('defines every object that it or its scheme refers to', () => {
    const schemeText = JSON.stringify(
      readXml(
        'ios/Swathmap.xcodeproj/xcshareddata/xcschemes/Swathmap.xcscheme',
      ),
    );
    expect(
      new Set((projectText + schemeText).match(/\b[\dA-F]{24}\b/g)),
    ).toEqual(new Set(Object.keys(objects)));
  });

  it('bundles the fonts, their licence, the images and the privacy manifest', () => {
    const fontFiles = listFiles('assets/fonts');
    const { files } = buildPhases.find(
      phase => phase.isa === 'PBXResourcesBuildPhase',
    );
    const resourcePaths = getObjects(files).map(({ fileRef }) =>
      getSourcePath(fileRef),
    );
    expect(resourcePaths.filter(file => !fs.existsSync(file))).toEqual([]);
    expect(resourcePaths.map(file => path.basename(file)).sort()).toEqual(
      [
        ...fontFiles,
        'Images.xcassets',
        'LaunchScreen.storyboard',
        'PrivacyInfo.xcprivacy',
      ].sort(),
    );
    expect(infoPlist.UIAppFonts).toEqual(
      fontFiles.filter(file => file.endsWith('.ttf')),
    );
  });
});

describe('libraries', () => {
  const handlers = podfile
    .match(/setup_permissions\(%w\[(.+)]\)/)[1]
    .split(' ');

  it('include only the permission handlers that the adapter uses', () => {
    expect(handlers).toEqual([
      'Camera',
      'LocationAccuracy',
      'LocationAlways',
      'LocationWhenInUse',
    ]);
  });

  it.each([
    ...handlers.flatMap(handler =>
      readText(
        `node_modules/react-native-permissions/ios/${handler}/RNPermissionHandler${handler}.mm`,
      ).match(/NS\w+UsageDescription\w*/g),
    ),
    // The App Store requires these for APIs that the libraries link, although neither prompt is shown.
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('have a text for %s', key => {
    expect(JSON.stringify(infoPlist[key])).toContain(displayName);
  });

  it('can track in the background', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch', 'location'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
    expect(appDelegate).toContain(
      'TSBackgroundFetch.sharedInstance().didFinishLaunching()',
    );
  });

  it('include Google Maps, which gets its key before React Native starts', () => {
    expect(podfile).toContain("pod 'react-native-maps/Google'");
    expect(appDelegate).toMatch(
      /"SwathmapMapsKey".+provideAPIKey.+startReactNative.+"hasMapsKey": hasMapsKey/s,
    );
  });

  it('are covered by a privacy manifest that declares no collection', () => {
    expect(plist.parse(readText('ios/Swathmap/PrivacyInfo.xcprivacy'))).toEqual(
      {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: [
          'FileTimestamp',
          'UserDefaults',
          'SystemBootTime',
          'DiskSpace',
        ].map(category => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
        })),
      },
    );
  });
});

describe('keys', () => {
  const keyNames = findKeyNames(
    'ios/Swathmap/Info.plist',
    'ios/Swathmap.xcconfig',
  );
  const releaseSettings = {
    CONFIGURATION: 'Release',
    ...Object.fromEntries(keyNames.map(name => [name, 'value'])),
  };

  const runFirstBuildPhase = buildSettings =>
    spawnSync('sh', ['-c', buildPhases[0].shellScript], {
      env: {
        PATH: process.env.PATH,
        SRCROOT: resolvePath('ios'),
        ...buildSettings,
      },
      encoding: 'utf8',
    });

  it('reach Info.plist from Keys.xcconfig in both configurations', () => {
    const baseConfigurations = getObjects(
      getConfigurations(project).map(
        configuration => configuration.baseConfigurationReference,
      ),
    );
    expect(baseConfigurations.map(file => file.path)).toEqual([
      'Swathmap.xcconfig',
      'Swathmap.xcconfig',
    ]);
    expect(readText('ios/Swathmap.xcconfig')).toContain(
      '#include? "Keys.xcconfig"',
    );
    expect(infoPlist).toMatchObject({
      SwathmapMapsKey: '$(SWATHMAP_IOS_MAPS_KEY)',
      TSLocationManagerLicense: '$(SWATHMAP_GEOLOCATION_LICENSE)',
    });
  });

  it('are optional in a debug build', () => {
    expect(runFirstBuildPhase({ CONFIGURATION: 'Debug' }).status).toBe(0);
  });

  it('let a release build proceed when all are set', () => {
    expect(runFirstBuildPhase(releaseSettings).status).toBe(0);
  });

  it.each(keyNames)('fail a release build without %s', keyName => {
    const { status, stderr } = runFirstBuildPhase({
      ...releaseSettings,
      [keyName]: '',
    });
    expect(status).toBe(1);
    expect(stderr.match(/SWATHMAP_\w+/g)).toEqual([keyName]);
  });
});
