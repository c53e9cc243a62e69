const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const openNetwork = require('./network');

module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.timers = [];
    for (const name of ['setTimeout', 'setInterval']) {
      const start = this.global[name];
      this.global[name] = (...args) => {
        if (this.ended) return undefined;
        const timer = start(...args);
        this.timers.push(timer);
        return timer;
      };
    }
    const {TEST_SERVER_URLS, JEST_WORKER_ID} = process.env;
    const serverUrl = TEST_SERVER_URLS.split(' ')[JEST_WORKER_ID - 1];
    this.global.process.env.TEST_SERVER_URL = serverUrl;
    this.network = await openNetwork(serverUrl);
    Object.assign(this.global, {testNetwork: this.network, nodeFetch: fetch});
    this.global.process.env.EXPO_PUBLIC_API_URL = this.network.url;
  }

  async teardown() {
    // The cache's minute-long timers would otherwise keep Jest from exiting.
    this.ended = true;
    this.timers.forEach(clearTimeout);
    this.network.close();
    await super.teardown();
  }
};
