import {addSampleData} from '../../server/demo/sample/sampleData.js';
import {startServer} from '../../server/testkit/server.js';

/** The demo as a newcomer gets it: sample data and a running clock. */
export async function startSampleServer() {
  const server = await startServer({frozenAt: null});
  await addSampleData(server.ctx);
  return server;
}

export const SAMPLE_GUEST = {subject: 'sample-guest'};
export const SAMPLE_HOST = {subject: 'sample-host'};
