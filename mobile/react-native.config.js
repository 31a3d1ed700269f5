module.exports = {
  dependencies: {
    // This package links ML Kit, which sends usage metrics to Google. iOS scans without it.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
