const { existsSync } = require('node:fs');
const { firebaseFiles } = require('./firebase.files');
const off = { platforms: { ios: null, android: null } };
module.exports =
  existsSync(firebaseFiles.ios) && existsSync(firebaseFiles.android)
    ? {}
    : { dependencies: { '@react-native-firebase/app': off, '@react-native-firebase/crashlytics': off } };
