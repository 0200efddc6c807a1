const FORBIDDEN_PATH_PATTERN = /^\/(dev|test|server)\//;

/** Returns the `sources` of a source map that are in the project's dev/, test/ or server/. */
export function findForbiddenModules(sources: string[], projectDirectory: string): string[] {
  const modulePaths = sources.map(source => source.replace(projectDirectory, ''));
  if (!modulePaths.includes('/index.js')) {
    throw new Error('Unexpected source map path format: sources does not contain /index.js');
  }
  return modulePaths.filter(modulePath => FORBIDDEN_PATH_PATTERN.test(modulePath));
}
