import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_DIRECTORY, PROJECT_DIRECTORY } from '../paths';

const XCODE_PROJECT = 'ios/Uferbuch.xcodeproj/project.pbxproj';
/** This package's podspec copies the font into the app bundle. */
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** Returns the first capture group of each match of `pattern` in the file. */
function listMatches(filePath: string, pattern: RegExp): string[] {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].flatMap(match => match[1] ?? []);
}

function resolveReferences(
  filePath: string,
  pattern: RegExp,
  baseDirectory = path.dirname(filePath),
): string[] {
  return listMatches(filePath, pattern).map(reference => path.join(baseDirectory, reference));
}

function listIosReferences(root: string): string[] {
  const projectFiles = resolveReferences(
    path.join(root, XCODE_PROJECT),
    // `pod install` creates the files in "Target Support Files".
    /PBXFileReference;.* path = "?(?!"|Target Support Files)([^";]+)"?; sourceTree = "<group>"/g,
    path.join(root, 'ios'),
  );
  const images = listFiles(path.join(root, 'ios/Uferbuch/Images.xcassets'))
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file => resolveReferences(file, /"filename": "(.+?)"/g));
  const fontsOutsideProject = listMatches(
    path.join(root, 'ios/Uferbuch/Info.plist'),
    /<string>(.+\.ttf)</g,
  )
    .filter(font => !projectFiles.some(file => path.basename(file) === font))
    .map(font => path.join(root, ICON_FONT_DIRECTORY, font));
  return [...projectFiles, ...images, ...fontsOutsideProject];
}

/** Checks the resource types that are files. A reference omits density and extension. */
function findMissingAndroidResources(root: string): string[] {
  const files = listFiles(path.join(root, 'android/app/src/main'));
  const resources = files.map(file => {
    const { dir, name } = path.parse(file);
    return `@${path.basename(dir).split('-')[0]}/${name}`;
  });
  return files
    .filter(file => file.endsWith('.xml'))
    .flatMap(file => listMatches(file, /[">](@(?:drawable|mipmap|xml)\/(?!abc_)\w+)/g))
    .filter(reference => !resources.includes(reference));
}

/** Returns each file or Android resource that a native project references and `root` lacks. */
export function findMissingReferences(root: string): string[] {
  const missingPaths = [
    ...listIosReferences(root),
    ...resolveReferences(path.join(root, 'android/app/build.gradle'), /\bfile\("(.+?)"\)/g),
    ...resolveReferences(
      path.join(root, 'scripts/native/required-assets.txt'),
      /^(.+)$/gm,
      path.join(root, path.relative(PROJECT_DIRECTORY, BUNDLED_DIRECTORY)),
    ),
  ]
    .filter(file => !existsSync(file))
    .map(file => path.relative(root, file));
  return [...new Set([...missingPaths, ...findMissingAndroidResources(root)])];
}
