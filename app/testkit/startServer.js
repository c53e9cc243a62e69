const {fork} = require('node:child_process');

// One real server for every test file, in a process of its own because Jest cannot load it.
module.exports = async () => {
  const child = fork(require.resolve('./serverProcess.mjs'));
  globalThis.serverProcess = child;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () =>
      reject(new Error('The test server did not start.')),
    );
  });
};
