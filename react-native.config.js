module.exports = {
  dependencies: {
    // On Android it blurs the whole activity, ink included.
    '@react-native-community/blur': {platforms: {android: null}},
  },
};
