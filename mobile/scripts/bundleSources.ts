import path from 'node:path';

const SHIPPED_SOURCE_PATTERN = /^(mobile\/(src\/|index\.js$|app\.json$)|api-client\/src\/)/;
const TEST_SOURCE_PATTERN = /\/__tests__\/|\.test\.tsx?$/;
const PACKAGE_SOURCE_PATTERN = /^(mobile\/|api-client\/)?node_modules\/(?!@beatline\/)/;

function isShippable(relativePath: string): boolean {
  if (PACKAGE_SOURCE_PATTERN.test(relativePath)) {
    return true;
  }
  return SHIPPED_SOURCE_PATTERN.test(relativePath) && !TEST_SOURCE_PATTERN.test(relativePath);
}

/**
 * Returns the entries of a source map's `sources` that must not ship, such as dev/ and tests,
 * relative to `repositoryDirectory`. Metro's virtual modules have no absolute path and are ignored.
 */
export function findForbiddenSources(sources: string[], repositoryDirectory: string): string[] {
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(repositoryDirectory, source).replaceAll(path.sep, '/'))
    .filter(relativePath => !isShippable(relativePath));
}
