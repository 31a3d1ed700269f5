// Builds server/dist: the wheel with the dashboard's export inside, and the locked versions.
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../environment';

interface LockedPackage {
  name: string;
  version: string;
}

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dashboard/out');
const PACKAGED_EXPORT_DIRECTORY = path.join(SERVER_DIRECTORY, 'src/beatline/dashboard');

function runPoetry(poetryArguments: string[]): string {
  return execFileSync('poetry', poetryArguments, { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
}

function buildWheel(): void {
  rmSync(PACKAGED_EXPORT_DIRECTORY, { recursive: true, force: true });
  cpSync(EXPORT_DIRECTORY, PACKAGED_EXPORT_DIRECTORY, { recursive: true });
  console.log(runPoetry(['build', '--clean', '--format', 'wheel']));
}

/** A wheel declares version ranges. With this file, pip installs the versions that were tested. */
function writeConstraints(): void {
  const packages: LockedPackage[] = JSON.parse(
    runPoetry(['show', '--only', 'main', '--format', 'json']),
  );
  const lines = packages.map(({ name, version }) => `${name}==${version}\n`);
  writeFileSync(path.join(SERVER_DIRECTORY, 'dist/constraints.txt'), lines.join(''));
}

buildWheel();
writeConstraints();
