/** Writes `server/openapi.json` and `types/api.ts`. With `--check`, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

async function generateFiles(): Promise<Record<string, string>> {
  const document = execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'landfall.openapi'],
    { encoding: 'utf8' },
  );
  const types = await openapiTypescript(document, { defaultNonNullable: false });
  return { 'server/openapi.json': document, 'types/api.ts': COMMENT_HEADER + astToString(types) };
}

async function main(): Promise<void> {
  for (const [path, content] of Object.entries(await generateFiles())) {
    if (!process.argv.includes('--check')) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} differs from the server's routes. Run "npm run generate:api".`);
      process.exitCode = 1;
    }
  }
}

void main();
