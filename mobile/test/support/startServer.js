const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  const server = fork(require.resolve('../../../server/test/support/standalone.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  [process.env.TEST_SERVER_URL] = await once(server, 'message');
  globalThis.testServer = server;
};
