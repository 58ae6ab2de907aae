/** Injection tokens for what the entry point hands to `createServer`. */
export const SETTINGS = Symbol('Settings');
export const SERVICES = Symbol('ServerServices');
