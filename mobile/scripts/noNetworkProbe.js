// Preloaded into Expo's command, which otherwise probes the network for this computer's address
// even when it is offline and serves nothing.
const lan = require('lan-network');

for (const name of ['lanNetwork', 'lanNetworkSync']) {
  const find = lan[name];
  lan[name] = () => find({ noProbe: true, noDhcp: true });
}
