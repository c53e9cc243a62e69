const {fork} = require('node:child_process');

const urlOf = child =>
  new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () =>
      reject(new Error('The test server did not start.')),
    );
  });

// A real server for each worker, in a process of its own because Jest cannot load it.
module.exports = async ({maxWorkers}) => {
  globalThis.serverProcesses = Array.from({length: maxWorkers}, () =>
    fork(require.resolve('./serverProcess.mjs'), {
      execArgv: ['--liftoff-only'],
    }),
  );
  const urls = await Promise.all(globalThis.serverProcesses.map(urlOf));
  process.env.TEST_SERVER_URLS = urls.join(' ');
};
