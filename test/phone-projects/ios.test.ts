import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { pascalCase } from 'es-toolkit/string';
import plist from 'plist';
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import {
  findKeyNames,
  listFiles,
  listPodspecs,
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
  it("has the app's name and version, and Android's id", () => {
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: readText('android/app/build.gradle').match(
        /applicationId "(.+)"/,
      )[1],
      MARKETING_VERSION: version,
    };
    expect(
      getConfigurations(target).map(({ buildSettings }) => buildSettings),
    ).toMatchObject([expectedSettings, expectedSettings]);
    expect(infoPlist.CFBundleDisplayName).toBe(displayName);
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

  it('bundles the fonts, their license, the images and the privacy manifest', () => {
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

  it('include a handler for each permission that the adapter uses', () => {
    const [, names] = readText('native/permission-client.ts').match(
      /{ (.+) } = PERMISSIONS\.IOS/,
    );
    expect(handlers).toEqual(
      expect.arrayContaining(names.split(', ').map(pascalCase)),
    );
  });

  it.each(
    handlers.flatMap(handler =>
      readText(
        `node_modules/react-native-permissions/ios/${handler}/RNPermissionHandler${handler}.mm`,
      ).match(/NS\w+UsageDescription\w*/g),
    ),
  )('have a text for %s', key => {
    expect(JSON.stringify(infoPlist[key])).toContain(displayName);
  });

  it('support the deployment target of the Podfile and the project', () => {
    const deploymentTarget = Number(podfile.match(/platform :ios, '(.+)'/)[1]);
    const minimumVersions = listPodspecs().flatMap(
      ({ podspecPath }) =>
        readText(podspecPath).match(/(?<=platforms? += .*\bios\W+)\d+\.\d+/) ??
        [],
    );
    expect(Math.max(...minimumVersions)).toBe(deploymentTarget);
    expect(
      new Set(
        projectText.match(/(?<=DEPLOYMENT_TARGET = )[\d.]+/g).map(Number),
      ),
    ).toEqual(new Set([deploymentTarget]));
  });

  it('pin a location SDK that the podspec allows, through the variable that it reads', () => {
    const [, variable, sdkVersion] = podfile.match(/(ENV\S+) = '(.+)'/);
    expect(
      readText(
        'node_modules/react-native-background-geolocation/RNBackgroundGeolocation.podspec',
      ),
    ).toContain(`${variable} || '~> ${sdkVersion}'`);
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
