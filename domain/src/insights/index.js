export * from './computeInsights.js';
export * from './getTurnResult.js';
