const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** On a phone, an error that nobody listens for is not thrown. */
class WebSocket extends require("ws") {
  constructor(...parts) {
    super(...parts);
    this.on("error", () => {});
  }
}

/** Hands in Node's own network, which the presets replace with stubs. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...parts) {
    super(...parts);
    this.global.network = { fetch, WebSocket };
  }
};
