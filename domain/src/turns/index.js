export * from './fields.js';
export * from './readyGate.js';
export * from './status.js';
export * from './units.js';
export { updateTurn } from './mutations.js';
