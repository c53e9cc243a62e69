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
    this.network = await openNetwork(process.env.TEST_SERVER_URL);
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
