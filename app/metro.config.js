const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const DOMAIN_ALIAS = '#domain/';
const domainFolder = path.resolve(__dirname, '../domain');

const pushService = path.resolve(__dirname, '..', process.env.HAWSER_PUSH_SERVICE ?? 'app/src/device/noPushService.js');

function unalias(name) {
  if (name === 'hawser-push-service') return pushService;
  return name.startsWith(DOMAIN_ALIAS) ? path.join(domainFolder, name.slice(DOMAIN_ALIAS.length)) : name;
}

const config = getDefaultConfig(__dirname);

config.watchFolders.push(domainFolder, path.dirname(pushService));
config.resolver.resolveRequest = (context, name, platform) => context.resolveRequest(context, unalias(name), platform);

module.exports = config;
