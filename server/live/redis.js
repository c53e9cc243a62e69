import {isIP} from 'node:net';
import {urlToHttpOptions} from 'node:url';
import {Redis} from 'ioredis';

const RETRY_MS = 500;
const COMMAND_TIMEOUT_MS = 1000;
const SILENCE_MS = 3000;
const KEEP_ALIVE_MS = 10_000;

/** Socket.IO's adapter ignores its commands' promises, and one rejection would end the process. */
class QuietRedis extends Redis {
  sendCommand(command, stream) {
    command.promise.catch(() => {});
    return super.sendCommand(command, stream);
  }
}

/** ioredis sends no server name, which hosts that share an address route by. */
function tlsOf(url) {
  const {protocol, hostname} = urlToHttpOptions(new URL(url));
  return (
    protocol === 'rediss:' && !isIP(hostname) && {tls: {servername: hostname}}
  );
}

/**
 * Two connections that keep trying for ever. Nothing waits for them: while Redis is away,
 * `commands` fail at once. `onBack(callback)` hears each time that both are up after a gap.
 */
export function connectRedis(url, log) {
  const options = {
    retryStrategy: () => RETRY_MS,
    keepAlive: KEEP_ALIVE_MS,
    ...tlsOf(url),
  };
  const commands = new QuietRedis(url, {
    ...options,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: COMMAND_TIMEOUT_MS,
    socketTimeout: SILENCE_MS,
  });
  const subscriber = new QuietRedis(url, {
    ...options,
    maxRetriesPerRequest: null,
  });
  const clients = [commands, subscriber];
  const isUp = () => clients.every(({status}) => status === 'ready');
  const callbacks = [];
  let isAway = false;
  let lastError;

  function noteAway() {
    if (!isAway) {
      log.warn({err: lastError}, 'Redis is away, so this server works alone');
    }
    isAway = true;
  }

  async function noteBack() {
    // Its answer comes after those to the renewed subscriptions.
    await subscriber.ping();
    if (isAway && isUp()) {
      isAway = false;
      log.info('Redis is back');
      callbacks.forEach(callback => callback());
    }
  }

  for (const client of clients) {
    client.on('error', error => (lastError = error));
    client.on('reconnecting', noteAway);
    client.on('ready', () => noteBack().catch(noteAway));
  }

  return {
    commands,
    subscriber,
    isUp,
    onBack: callback => callbacks.push(callback),
    /** Resolves when both connections are up, or one has failed its first try. */
    firstTry: () =>
      Promise.all(
        clients.map(
          client =>
            new Promise(resolve => {
              client.once('ready', resolve).once('close', resolve);
              setTimeout(resolve, SILENCE_MS).unref();
            }),
        ),
      ),
    close: () => clients.forEach(client => client.disconnect()),
  };
}
