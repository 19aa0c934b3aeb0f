const hasFirebase = Boolean(process.env.GOOGLE_SERVICES_PLIST || process.env.GOOGLE_SERVICES_JSON);
const NOT_LINKED = { platforms: { ios: null, android: null } };

// The Xcode build phase of Crashlytics fails without a Firebase file.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        '@react-native-firebase/app': NOT_LINKED,
        '@react-native-firebase/crashlytics': NOT_LINKED,
      },
};
