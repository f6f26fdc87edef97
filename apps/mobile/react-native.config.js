module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package's ML Kit has no build for the arm64 simulator.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
