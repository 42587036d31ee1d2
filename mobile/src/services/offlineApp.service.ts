/** A phone app is installed already. See the web twin. */
export function installForOffline() {}
