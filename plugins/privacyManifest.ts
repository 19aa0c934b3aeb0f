import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

/** Apple's reason codes by API category: those of the linked libraries, and the app group's. */
const ACCESS_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** Stored on the app's server, and only for a user who signs in. */
const ACCOUNT_DATA_TYPES = [
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
];
const DIAGNOSTIC_DATA_TYPES = ['CrashData', 'OtherDiagnosticData'];

function describeDataType(type: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESS_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: [
    ...ACCOUNT_DATA_TYPES.map((type) => describeDataType(type, true)),
    ...DIAGNOSTIC_DATA_TYPES.map((type) => describeDataType(type, false)),
  ],
};
