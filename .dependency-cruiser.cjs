const TESTS = '\\.test\\.tsx?$';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid(
      'nothing-shipped-imports-tooling',
      { path: '^(core|server|mobile)/', pathNot: TESTS },
      { path: '^(dev|test|bench)/' },
    ),
    forbid('core-stands-alone', { path: '^core/' }, { path: '^(server|mobile)/' }),
    forbid(
      'core-does-no-io',
      { path: '^core/', pathNot: TESTS },
      { pathNot: '^core/|node_modules/(@types/)?(zod|luxon|dequal)/' },
    ),
    forbid('server-never-imports-app', { path: '^server/' }, { path: '^mobile/' }),
    forbid('app-never-imports-server', { path: '^mobile/' }, { path: '^server/' }),
    forbid('dev-never-imports-tests', { path: '^dev/' }, { path: '^test/' }),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('every-import-resolves', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(dist|\\.expo|results)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
