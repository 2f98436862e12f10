const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { fork } = require('node:child_process');
const { once } = require('node:events');

/** One for each of Jest's workers, and it ends with its worker. */
let host;

/** Each file on each platform gets a server of its own, so that none sees another's venues and shows. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    // The React Native preset replaces Node's networking with mocks.
    this.global.nodeNetworking = { fetch, XMLHttpRequest: require('xhr2') };
    host ??= fork(require.resolve('../../../server/test/support/standalone.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    host.send('start');
    [this.global.process.env.TEST_SERVER_URL] = await once(host, 'message');
  }
};
