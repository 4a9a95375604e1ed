declare const __BUILD__: string | undefined;

/** A hash of the app's source, which metro.config.js writes into the bundle. */
export const BUILD = typeof __BUILD__ === 'string' ? __BUILD__ : 'unbundled';
