const {once} = require('node:events');
const http = require('node:http');
const net = require('node:net');

/** A relay between the app and the real server, where a test can watch, delay or lose calls. */
module.exports = async function openNetwork(serverUrl) {
  const {hostname, port} = new URL(serverUrl);
  const sockets = new Set();
  let offline = false;
  let traps = [];
  const calls = [];

  function takeTrap(call) {
    const trap = traps.find(
      each => each.left > 0 && call.startsWith(each.start),
    );
    if (trap) trap.left -= 1;
    return trap;
  }

  const relay = http.createServer(async (request, response) => {
    const call = `${request.method} ${request.url}`;
    calls.push({call, headers: request.headers});
    const trap = takeTrap(call);
    if (trap?.status) {
      response.writeHead(trap.status, {'content-type': 'application/json'});
      return response.end(JSON.stringify(trap.body));
    }
    const forwarded = http.request(
      {
        hostname,
        port,
        method: request.method,
        path: request.url,
        headers: request.headers,
      },
      async reply => {
        if (trap?.lose) {
          reply.resume();
          return response.destroy();
        }
        await trap?.until;
        reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      },
    );
    request.pipe(forwarded.on('error', () => response.destroy()));
  });

  relay.on('connection', socket => {
    if (offline) return socket.destroy();
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  relay.on('upgrade', async (request, socket) => {
    await takeTrap('SOCKET')?.until;
    const upstream = net.connect(port, hostname);
    const headers = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    for (const [from, to] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
  });

  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  const setTrap = (start, trap) => traps.push({start, left: 1, ...trap});

  // `start` is how a call begins, such as 'POST /payments'.
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    callsTo: start => calls.filter(({call}) => call.startsWith(start)),
    goOffline() {
      offline = true;
      dropConnections();
    },
    goOnline() {
      offline = false;
    },
    /** The server does the next such call, but its reply never arrives. */
    loseReply: start => setTrap(start, {lose: true}),
    /** Holds the next such reply until the returned function is called. 'SOCKET' holds a handshake. */
    holdReply(start) {
      let release;
      setTrap(start, {until: new Promise(resolve => (release = resolve))});
      return release;
    },
    /** Answers in the server's place, as a proxy in trouble would. */
    refuse: (start, status, {times = 1, body = {}} = {}) =>
      setTrap(start, {status, body, left: times}),
    reset() {
      offline = false;
      traps = [];
      calls.length = 0;
    },
    close() {
      dropConnections();
      relay.close();
    },
  };
};
