export * from './checklists.js';
export * from './dates.js';
export * from './DomainError.js';
export * from './enums.js';
export * from './limits.js';
export * from './schema.js';
export * from './state.js';
