// A server in a process of its own, for a test to kill. It keeps production's wait after a call.
import {openPostgres} from '../../db/postgres.js';
import {startServer} from '../../testkit/server.js';
import {gatewayTo} from './standIns.js';

const [databaseUrl, processorUrl, style] = process.argv.slice(2);
const server = await startServer({pool: openPostgres(databaseUrl)});
server.ctx.gateway = await gatewayTo(processorUrl, style, {doubtMs: undefined});
console.log(`listening at ${server.url}`);
