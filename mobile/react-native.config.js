module.exports = {
  dependencies: {
    // Only Android can pose as a tag, and the library's iOS pod is an empty template.
    'react-native-hce': { platforms: { ios: null } },
  },
};
