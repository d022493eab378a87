import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../openApi.ts';

await writeFile('openapi.json', `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
