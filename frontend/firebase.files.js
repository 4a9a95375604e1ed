/* global __dirname */
const path = require('node:path');
exports.firebaseFiles = {
  ios: path.join(__dirname, 'GoogleService-Info.plist'),
  android: path.join(__dirname, 'google-services.json'),
};
