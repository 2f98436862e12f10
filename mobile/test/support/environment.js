const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's networking within reach, since the React Native preset replaces it with mocks. */
module.exports = class extends NativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = { fetch, XMLHttpRequest: require('xhr2') };
  }
};
