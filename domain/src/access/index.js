export * from './permissions.js';
export * from './visibility.js';
