/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'src', 'hooks', 'stores', 'services', 'database', 'domain'];
const TESTS = '\\.test\\.tsx?$|^test/';

function forbidImports(name, from, to) {
  return {
    name,
    severity: 'error',
    from: { ...from, pathNot: [TESTS, from.pathNot ?? []].flat() },
    to,
  };
}

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbidImports(
        `${layer}-imports-downward`,
        { path: `^${layer}/` },
        { path: `^(${LAYERS.slice(0, index + 1).join('|')})/`, pathNot: '^navigation/types\\.ts$' },
      ),
    ),
    forbidImports(
      'features-are-independent',
      { path: '^src/([^/]+)/' },
      { path: '^src/', pathNot: '^src/$1/' },
    ),
    forbidImports(
      'components-get-data-as-props',
      { path: '^components/' },
      { path: '^(src|stores|services|database)/', reachable: true },
    ),
    forbidImports(
      'only-entry-points-import-adapters',
      { pathNot: '^(adapters/|dev/|index\\.js$)' },
      { path: '^adapters/' },
    ),
    forbidImports(
      'domain-is-pure',
      { path: '^domain/' },
      { pathNot: '^domain/|^node_modules/(zod|moment)/' },
    ),
    forbidImports(
      'server-imports-only-domain',
      { path: '^server/' },
      { pathNot: '^(server|domain|node_modules)/', dependencyTypesNot: ['core'] },
    ),
    forbidImports(
      'production-excludes-dev',
      { pathNot: '^dev/|\\.config\\.ts$' },
      { path: '^(dev|test)/' },
    ),
    forbidImports(
      'no-runtime-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(android|ios|build|test-results)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
