const { hasFirebase } = require('./plugins/firebase-files');

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native code needs the build settings that its config plugins add, so both are used or neither.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
