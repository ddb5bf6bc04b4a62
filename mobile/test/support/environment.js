const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Hands in Node's own network, which the presets replace with stubs. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...parts) {
    super(...parts);
    this.global.network = { fetch, WebSocket: require("ws") };
  }
};
