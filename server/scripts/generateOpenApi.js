import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/buildOpenApiDocument.js';
import { ROUTES } from '../src/routes.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(buildOpenApiDocument(ROUTES), null, 2)}\n`);
