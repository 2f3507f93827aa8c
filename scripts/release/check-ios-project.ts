import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// Permissions, network settings, background modes, file sharing, and the names that iOS shows.
const PRIVACY_KEY_PATTERN =
  /^(NS|UIBackgroundModes|UIFileSharing|LSSupports|LSApplicationQueries|CFBundle(DisplayName|URL))/;

const EXPECTED_PRIVACY_ENTRIES = {
  CFBundleDisplayName: 'Planner',
  CFBundleURLTypes: [{ CFBundleURLSchemes: ['planner-calendar', 'app.planner.calendar'] }],
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  NSCameraUsageDescription: 'Planner uses the camera to add a photo. It stays on this phone.',
  NSFaceIDUsageDescription: 'Planner uses Face ID for the app lock.',
  NSPhotoLibraryUsageDescription:
    'Planner copies only the photos you choose. They stay on this phone.',
  NSUserActivityTypes: ['$(PRODUCT_BUNDLE_IDENTIFIER).expo.index_route'],
  // STRIP_BUILD_PHASE removes these two from release builds.
  NSBonjourServices: ['_expo._tcp'],
  NSLocalNetworkUsageDescription:
    'Expo Dev Launcher uses the local network to discover and connect to development servers running on your computer.',
};

const STRIP_BUILD_PHASE = '[Expo Dev Launcher] Strip Local Network Keys for Release';

function readPlist(filePath: string): Record<string, unknown> {
  // The parser's objects have no prototype, which a strict comparison would report.
  return structuredClone(plist.parse(readFileSync(filePath, 'utf8')) as Record<string, unknown>);
}

export function checkIosProject(iosDirectory: string): void {
  const infoPlist = readPlist(path.join(iosDirectory, 'Planner/Info.plist'));
  const privacyEntries = Object.entries(infoPlist).filter(([key]) => PRIVACY_KEY_PATTERN.test(key));
  assert.deepEqual(Object.fromEntries(privacyEntries), EXPECTED_PRIVACY_ENTRIES);

  const entitlements = Object.keys(
    readPlist(path.join(iosDirectory, 'Planner/Planner.entitlements')),
  );
  assert.ok(entitlements.length === 0, `Unexpected entitlements: ${entitlements.join(', ')}.`);

  const project = readFileSync(
    path.join(iosDirectory, 'Planner.xcodeproj/project.pbxproj'),
    'utf8',
  );
  assert.ok(project.includes(STRIP_BUILD_PHASE), `Build phase "${STRIP_BUILD_PHASE}" is missing.`);
}
