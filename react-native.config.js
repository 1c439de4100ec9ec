module.exports = {
  dependencies: {
    // iOS scans codes with its own camera framework, so it needs no ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
