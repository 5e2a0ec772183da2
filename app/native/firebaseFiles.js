const { existsSync } = require('node:fs');
const path = require('node:path');

const findFile = (name) => (existsSync(path.join(__dirname, '..', name)) ? `./${name}` : undefined);

/** The path of each platform's Firebase configuration file, or undefined when the file is absent. */
module.exports = { android: findFile('google-services.json'), ios: findFile('GoogleService-Info.plist') };
