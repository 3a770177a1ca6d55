const { once } = require('node:events');

module.exports = async () => {
  globalThis.phoneServer.disconnect();
  await once(globalThis.phoneServer, 'exit');
};
