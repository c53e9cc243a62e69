import closeWithGrace from 'close-with-grace';
import {StartupError} from './startupError.js';

const SWEEP_INTERVAL_MS = 5000;
const SHUTDOWN_GRACE_MS = 20_000;

/** Takes requests and runs the sweeps until the process is told to stop. Gives the address. */
export async function listen(app, {host, port}) {
  const address = await app.listen({host, port}).catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new StartupError(
          `Port ${port} is in use. Stop what uses it, or set PORT to another.`,
        )
      : error;
  });
  app.ctx.sweeps.start(SWEEP_INTERVAL_MS);
  closeWithGrace({delay: SHUTDOWN_GRACE_MS, logger: app.log}, async ({err}) => {
    if (err) {
      app.log.fatal({err}, 'stopping');
    }
    await app.close();
    await app.ctx.pool.end();
  });
  return address;
}
