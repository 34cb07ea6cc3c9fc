/** Checks what can be checked of the phone builds without Xcode or the Android SDK. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import packageLicences from '../src/features/settings/licences/package-licences.json';

import { ROOT_DIRECTORY } from './directories';
import {
  exportBundles,
  findBundledPackages,
  runExpo,
  SERVER_HOST,
  type NativeBundle,
} from './native-bundles';

const MAX_ANDROID_BYTECODE_BYTES = 8_000_000;
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'react-native.config.js'];

const NATIVE_FILE_RULES = [
  {
    file: 'android/app/src/main/AndroidManifest.xml',
    required: ['SCHEDULE_EXACT_ALARM', 'health.READ_EXERCISE', `android:host="${SERVER_HOST}"`],
    forbidden: ['ACCESS_BACKGROUND_LOCATION', 'ACTIVITY_RECOGNITION', 'RECORD_AUDIO"/>'],
  },
  {
    file: 'android/app/src/main/java/app/rudel/MainActivity.kt',
    required: ['Bundle?) {\n    convertHealthPrivacyIntent(intent)', 'Uri.parse("rudel://privacy")'],
    forbidden: [],
  },
  {
    file: 'android/app/src/main/res/values/strings.xml',
    required: ['"ExpoLocalization_supportsRTL" translatable="false">false<'],
    forbidden: [],
  },
  {
    file: 'android/gradle.properties',
    required: ['AsyncStorage_db_size_in_MB=', 'android.minSdkVersion=26'],
    forbidden: [],
  },
  {
    file: 'ios/Rudel/Info.plist',
    required: [
      'Rudel uses the camera',
      'Rudel uses your location',
      'Rudel reads your steps',
      'BGTaskScheduler',
    ],
    forbidden: ['NSMicrophoneUsage', 'NSLocationAlways', 'NSMotionUsage', 'NSFaceIDUsage'],
  },
  {
    file: 'ios/Rudel/Rudel.entitlements',
    required: [`applinks:${SERVER_HOST}`, `webcredentials:${SERVER_HOST}`, 'com.apple.developer.healthkit'],
    forbidden: ['healthkit.background-delivery'],
  },
  {
    file: 'ios/Rudel/Supporting/de.lproj/InfoPlist.strings',
    required: ['Rudel nutzt die Kamera'],
    forbidden: [],
  },
];

function checkBundle({ platform, sizeBytes, sources }: NativeBundle): string[] {
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);

  const failures = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `The ${platform} bundle contains ${source}`);
  if (!sources.includes('/src/mount-app.tsx')) {
    failures.push(`The ${platform} source map lacks /src/mount-app.tsx, so its paths cannot be checked`);
  }
  if (platform === 'android' && sizeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    failures.push(`The android bytecode has ${sizeBytes} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}`);
  }
  return failures;
}

function checkLicences(bundles: NativeBundle[]): string[] {
  const listedNames = packageLicences.flatMap(({ packageNames }) => packageNames);
  return [...findBundledPackages(bundles).keys()]
    .filter((name) => !listedNames.includes(name))
    .map((name) => `The Licences screen lacks ${name}; run npm run generate:licences`);
}

// Prebuild edits package.json and writes android/ and ios/, so it runs in a copy.
function checkPrebuild(projectDirectory: string): string[] {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
  console.log('prebuild: generated both native projects');

  return NATIVE_FILE_RULES.flatMap(({ file, required, forbidden }) => {
    const content = fs.readFileSync(path.join(projectDirectory, file), 'utf8');
    return [
      ...required.filter((text) => !content.includes(text)).map((text) => `${file} lacks ${text}`),
      ...forbidden.filter((text) => content.includes(text)).map((text) => `${file} contains ${text}`),
    ];
  });
}

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rudel-prebuild-'));
try {
  const bundles = exportBundles();
  const failures = [
    ...bundles.flatMap(checkBundle),
    ...checkLicences(bundles),
    ...checkPrebuild(projectDirectory),
  ];
  failures.forEach((failure) => console.error(failure));
  process.exitCode = failures.length > 0 ? 1 : 0;
} finally {
  fs.rmSync(projectDirectory, { recursive: true, force: true });
}
