import closeWithGrace from 'close-with-grace';
import {StartupError} from './startupError.js';

const SWEEP_INTERVAL_MS = 5000;
const SHUTDOWN_GRACE_MS = 20_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
// Phones reconnect together after a restart, and Node's default queue holds 511.
const CONNECTION_BACKLOG = 4096;

/** Gives the address. `prefix` starts the names of the settings that chose it. */
export const bind = (app, {host, port}, prefix = '') =>
  app.listen({host, port, backlog: CONNECTION_BACKLOG}).catch(error => {
    const plainly = {
      EADDRINUSE: `Port ${port} is in use. Stop what uses it, or set ${prefix}PORT to another.`,
      EACCES: `This user may not listen on port ${port}. Set ${prefix}PORT to another.`,
      EADDRNOTAVAIL: `${host} is not an address of this machine. Check ${prefix}HOST.`,
      ENOTFOUND: `${host} is not a known name. Check ${prefix}HOST.`,
    }[error.code];
    throw plainly ? new StartupError(plainly) : error;
  });

function stopGracefully(app) {
  const options = {
    delay: SHUTDOWN_GRACE_MS,
    logger: app.log,
    skip: STOP_SIGNALS,
  };
  const {close} = closeWithGrace(options, async ({err}) => {
    app.log[err ? 'fatal' : 'info']({err}, 'stopping');
    // A kept-alive connection would otherwise hold the close after its last answer.
    setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close();
    await app.ctx.pool.end();
    app.log.info('stopped');
  });
  // The library exits at once on a second signal, and npm and `timeout` pass each on twice.
  let closing;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => (closing ??= close()));
  }
}

/** Takes requests and runs the sweeps until the process is told to stop. Gives the address. */
export async function listen(app, place) {
  // Not an onReady hook, whose time limit a large catalogue would pass.
  await app.ctx.listings.refresh();
  const address = await bind(app, place);
  app.ctx.sweeps.start(SWEEP_INTERVAL_MS);
  stopGracefully(app);
  return address;
}
