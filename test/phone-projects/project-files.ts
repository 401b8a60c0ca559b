import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { dependencies } from '../../package.json';

export const PROJECT_ROOT = path.join(__dirname, '../..');

export const resolvePath = (...segments) =>
  path.join(PROJECT_ROOT, ...segments);

export const readText = filePath =>
  fs.readFileSync(resolvePath(filePath), 'utf8');

export const listFiles = directory =>
  fs.readdirSync(resolvePath(directory), { recursive: true }).sort();

/** Throws on malformed XML. Attributes become properties, without their namespace prefix. */
export const readXml = filePath =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(filePath), true);

export const runCommand = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });

export const findKeyNames = (...filePaths) =>
  [
    ...new Set(
      filePaths
        .map(readText)
        .join()
        .match(/SWATHMAP_\w+/g),
    ),
  ].sort();

/** One entry for each dependency with native code, other than React Native. */
export const listPodspecs = () =>
  Object.keys(dependencies).flatMap(name => {
    const fileName = fs
      .readdirSync(resolvePath('node_modules', name))
      .find(file => file.endsWith('.podspec'));
    return fileName && name !== 'react-native'
      ? { name, podspecPath: `node_modules/${name}/${fileName}` }
      : [];
  });
