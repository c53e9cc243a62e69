import {caller} from '../../server/testkit/client.js';

const networks = new WeakMap();

const API_CALLS = ['xhr', 'fetch'];

async function wireNetwork(context) {
  const network = {offline: false, socketsDown: false, sockets: new Set()};
  networks.set(context, network);
  await context.routeWebSocket(/socket\.io/, socket => {
    if (network.socketsDown) {
      return socket.close();
    }
    network.sockets.add(socket).add(socket.connectToServer());
  });
}

/** Cuts the live connection until `goOnline`, while calls still get through. */
export async function dropSockets(page) {
  const network = networks.get(page.context());
  network.socketsDown = true;
  await Promise.all([...network.sockets].map(socket => socket.close()));
  network.sockets.clear();
}

/** Offline, the page's own files still load, as an installed app's would. */
export async function goOffline(page) {
  const network = networks.get(page.context());
  network.offline = true;
  // Only from now on, because a route slows every request.
  network.routed ??= page
    .context()
    .route('**/*', route =>
      network.offline && API_CALLS.includes(route.request().resourceType())
        ? route.abort('internetdisconnected')
        : route.fallback(),
    );
  await network.routed;
  await dropSockets(page);
}

/** The app notices within 3 s. */
export function goOnline(page) {
  Object.assign(networks.get(page.context()), {
    offline: false,
    socketsDown: false,
  });
}

/** Keeps calls whose path and query match from the server, until the returned function is called. */
export async function holdCalls(page, pattern) {
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route(
    ({pathname, search}) => pattern.test(pathname + search),
    route => held.then(() => route.fallback()),
  );
  return release;
}

async function signedInState(url, subject) {
  const {post} = caller(url);
  const {user, refreshToken} = await post(
    '/auth/google',
    await post('/demo/id-token', {subject}),
  );
  if (!user) {
    throw new Error(`Nobody has signed up as "${subject}".`);
  }
  return {
    cookies: [
      {
        name: 'refresh',
        value: refreshToken,
        domain: new URL(url).hostname,
        path: '/auth',
        expires: -1,
        httpOnly: true,
        secure: false,
        sameSite: 'Strict',
      },
    ],
    origins: [
      {
        origin: url,
        localStorage: [{name: 'device:user', value: JSON.stringify(user)}],
      },
    ],
  };
}

/** A phone-sized page of its own, signed in as `person` ({subject}) if one is given. */
export async function openPhone(
  browser,
  url,
  person,
  {path = '/', width = 390, height = 844, ...contextOptions} = {},
) {
  const context = await browser.newContext({
    baseURL: url,
    locale: 'ko-KR',
    // Far from Korea, so that any time shown in the device's zone is visibly wrong.
    timezoneId: 'America/Los_Angeles',
    // Its downloads would slow every test, and pass by the routes above. Tests of it say 'allow'.
    serviceWorkers: 'block',
    viewport: {width, height},
    storageState: person ? await signedInState(url, person.subject) : undefined,
    ...contextOptions,
  });
  await wireNetwork(context);
  const page = await context.newPage();
  await page.goto(path);
  return page;
}
