import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface LicenseSource {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** The files with the copyright lines and the licence text, relative to the repository root. */
  paths: string[];
}

const NOTICE_DIRECTORY = 'scripts/licenses/notices';
const FONT_SCOPE = 'node_modules/@expo-google-fonts';
const META_LICENSE_PATH = 'node_modules/react-native/LICENSE';
const APACHE_LICENSE_PATH = `${FONT_SCOPE}/roboto-slab/LICENSE_FONT`;

/** Notices that a package's own licence file lacks, by name prefix. */
const ADDITIONAL_PATHS = {
  '@expo-google-fonts/roboto-slab': `${NOTICE_DIRECTORY}/roboto-slab.txt`,
  '@react-native-community/slider': `${NOTICE_DIRECTORY}/slider.txt`,
  '@react-native/': META_LICENSE_PATH,
  'bwip-js': `${NOTICE_DIRECTORY}/bwipp.txt`,
  'metro-runtime': META_LICENSE_PATH,
  pako: `${NOTICE_DIRECTORY}/zlib.txt`,
};

const ICON_SOURCES: LicenseSource[] = [
  { name: 'Ionicons', license: 'MIT', paths: [`${NOTICE_DIRECTORY}/ionicons.txt`] },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    paths: ['node_modules/@mdi/js/LICENSE', APACHE_LICENSE_PATH],
  },
];

const COLOR_PROFILE_SOURCES: LicenseSource[] = [
  { name: 'ISO Coated v2 300% (basICColor)', license: 'Zlib', paths: [`${NOTICE_DIRECTORY}/iso-coated.txt`] },
];

const NATIVE_LIBRARY_SOURCES: LicenseSource[] = [
  { name: 'Hermes', license: 'MIT', paths: [META_LICENSE_PATH] },
  { name: 'Skia', license: 'BSD-3-Clause', paths: ['node_modules/canvaskit-wasm/LICENSE'] },
];

function readPackageSource(directory: string, fileNamePattern: RegExp): LicenseSource {
  // The directory has the name under which an aliased package is imported.
  const name = directory.replace(/.*node_modules\//, '');
  const { license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const fileNames = readdirSync(directory).filter((fileName) => fileNamePattern.test(fileName));
  const paths = [
    ...Object.entries(ADDITIONAL_PATHS).flatMap(([prefix, path]) => (name.startsWith(prefix) ? path : [])),
    ...fileNames.map((fileName) => join(directory, fileName)),
  ];
  if (paths.length === 0) throw new Error(`${name} has no licence file. Add its notice to ADDITIONAL_PATHS.`);
  return { name, license: license.replace(/^\((.*)\)$/, '$1'), paths };
}

/** Only the font files ship, so the MIT licence of the package's code does not apply. */
function readFontSource(directory: string): LicenseSource {
  const { license, paths } = readPackageSource(directory, /^LICENSE_FONT$/);
  const { family } = JSON.parse(readFileSync(join(directory, 'metadata.json'), 'utf8'));
  return { name: family, license: license.replace('MIT AND ', ''), paths };
}

/** Returns the sources of each group of the Licences page. */
export function groupLicenseSources(packageDirectories: string[]): Record<string, LicenseSource[]> {
  const libraries = packageDirectories
    .filter((directory) => !directory.startsWith(FONT_SCOPE))
    .map((directory) => readPackageSource(directory, /^(licen[cs]e|notice)(\.md|\.txt)?$/i));
  // Several versions of a package get one entry.
  const librariesByName = new Map([...libraries, ...NATIVE_LIBRARY_SOURCES].map((source) => [source.name, source]));
  return {
    fonts: packageDirectories.filter((directory) => directory.startsWith(FONT_SCOPE)).map(readFontSource),
    icons: ICON_SOURCES,
    colorProfile: COLOR_PROFILE_SOURCES,
    libraries: [...librariesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en')),
  };
}
