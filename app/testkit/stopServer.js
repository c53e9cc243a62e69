module.exports = () => globalThis.serverProcess.disconnect();
