const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async ({ rootDir }) => {
  const server = fork('test/support/phoneServer.ts', {
    cwd: path.dirname(rootDir),
    execArgv: ['--import', 'tsx'],
  });
  globalThis.phoneServer = server;
  const site = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The server did not start.')));
  });
  process.env.TEST_SITE = JSON.stringify(site);
};
