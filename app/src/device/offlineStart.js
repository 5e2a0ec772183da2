// An installed app starts without a link by itself. The web twin installs the service worker.
export function keepAppForOffline() {}
