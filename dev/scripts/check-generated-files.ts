/** Fails when server/openapi.json or api-client/src differs from what the server's code generates. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readGeneratedFiles(): Map<string, string> {
  const clientPaths = readdirSync('api-client/src', { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
  const filePaths = ['server/openapi.json', ...clientPaths];
  return new Map(filePaths.map(filePath => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
const currentFiles = readGeneratedFiles();

const stalePaths = [...new Set([...previousFiles.keys(), ...currentFiles.keys()])].filter(
  filePath => previousFiles.get(filePath) !== currentFiles.get(filePath),
);
if (stalePaths.length > 0) {
  console.error(`Stale generated files were regenerated. Commit them: ${stalePaths.join(', ')}`);
  process.exit(1);
}
