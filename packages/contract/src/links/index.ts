export * from './parse-link';
export * from './platforms';
export * from './public-host';
