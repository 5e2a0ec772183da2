const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const DOMAIN_ALIAS = '#domain/';
const domainFolder = path.resolve(__dirname, '../domain');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(domainFolder);
config.resolver.resolveRequest = (context, name, platform) => {
  const target = name.startsWith(DOMAIN_ALIAS) ? path.join(domainFolder, name.slice(DOMAIN_ALIAS.length)) : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
