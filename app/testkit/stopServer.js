module.exports = () =>
  globalThis.serverProcesses.forEach(child => child.disconnect());
