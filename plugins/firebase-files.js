const fs = require('node:fs');
const path = require('node:path');

const firebaseFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };

// Firebase's config plugin changes both native projects and fails when either file is missing.
const hasFirebase = Object.values(firebaseFiles).every((file) =>
  fs.existsSync(path.resolve(__dirname, '..', file)),
);

module.exports = { firebaseFiles, hasFirebase };
