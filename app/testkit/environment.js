const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const openNetwork = require('./network');

module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.network = await openNetwork(process.env.TEST_SERVER_URL);
    Object.assign(this.global, {testNetwork: this.network, nodeFetch: fetch});
    this.global.process.env.EXPO_PUBLIC_API_URL = this.network.url;
  }

  async teardown() {
    this.network.close();
    await super.teardown();
  }
};
