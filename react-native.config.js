module.exports = {
  dependencies: {
    // A dependency of react-native-nitro-sound that neither it nor the app imports.
    '@react-native-community/slider': { platforms: { android: null, ios: null } },
  },
};
