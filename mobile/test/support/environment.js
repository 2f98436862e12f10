const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Each file on each platform gets a server of its own, so that none sees another's venues and shows. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    // The React Native preset replaces Node's networking with mocks.
    this.global.nodeNetworking = { fetch, XMLHttpRequest: require('xhr2') };
    this.server = fork(require.resolve('../../../server/test/support/standalone.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    [this.global.process.env.TEST_SERVER_URL] = await once(this.server, 'message');
  }

  async teardown() {
    this.server.disconnect();
    await super.teardown();
  }
};
