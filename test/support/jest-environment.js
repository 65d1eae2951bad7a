const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

let serverModule;

/** Inside a test, modules resolve as on a phone. The server needs Node's, so it loads out here. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startTestServer = (options) => {
      serverModule ??= tsx.require('./server.ts', module.filename);
      return serverModule.startTestServer(options);
    };
  }
};
