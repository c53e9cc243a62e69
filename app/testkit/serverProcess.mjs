import {startServer} from '../../server/testkit/server.js';

const server = await startServer();
process.send(server.url);
process.once('disconnect', () => server.close());
