export * from './fields.js';
export * from './findPropertyByLabel.js';
export * from './planImport.js';
