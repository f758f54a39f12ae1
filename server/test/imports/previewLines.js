import { previewImport } from '../../src/imports/previewImport.js';

export function previewLines(lines, options) {
  return previewImport(Buffer.from(lines.join('\r\n')), options);
}
