const tests = '\\.(test|spec)\\.|(^|/)(__tests__|testing|e2e)/';
const source = path => ({ path, pathNot: tests });
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/**
 * Rules that stack the folders of `root`, given top floor first. A folder may
 * import only those listed after it, so neighbours on one floor cannot form a
 * circle either. A file directly in `root` stands above them all, unless it is
 * listed by its name without the ending.
 */
function floors(root, stack) {
  const names = stack.flat();
  const anyOf = some => `^${root}/(${some.join('|')})[/.]`;
  const unlisted = {
    path: `^${root}/[^/]+/`,
    pathNot: [anyOf(names), tests],
  };
  return [
    ...names.map((name, at) =>
      forbid(`${name}-imports-only-from-below`, source(anyOf([name])), {
        path: `^${root}/`,
        pathNot: anyOf(names.slice(at)),
      }),
    ),
    forbid('folder-has-no-floor', unlisted, {}),
    forbid('imported-folder-has-no-floor', {}, unlisted),
  ];
}

const appProcedures = ['topUp', 'sync', 'complaints', 'notices', 'account'];

module.exports = {
  forbidden: [
    ...floors('apps/server/src', [
      [
        'back-office',
        'audit',
        'health',
        'metrics',
        'supplier',
        'clock',
        'keys',
      ],
      ['complaints', 'statements', 'my-meters', 'account'],
      ['payments', 'reports'],
      ['tokens', 'readings', 'meter-settings'],
      ['notices', 'staff', 'sign-in'],
      ['messages', 'ledger'],
      ['supplies'],
      ['devices', 'plans', 'users', 'limits'],
      ['feature', 'http', 'services', 'adapters'],
      ['bulkWork', 'calendar', 'groupBy', 'log', 'settings', 'shippedFiles'],
    ]),
    forbid(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid('apps-stay-apart', source('^apps/([^/]+)/'), {
      path: '^(apps|cli)/',
      pathNot: '^apps/$1/',
    }),
    forbid('packages-know-no-app', source('^packages/'), {
      path: '^(apps|cli)/',
    }),
    forbid('domain-has-no-dependencies', source('^packages/domain/'), {
      pathNot: '^packages/domain/',
    }),
    ...floors('apps/mobile/src', [
      ['routes', 'components'],
      ['hooks'],
      appProcedures,
      ['wording', 'stores'],
      ['networking', 'device'],
      ['theme', 'utils', 'i18n', 'types', 'config', 'assets'],
    ]),
    ...floors('apps/desk/src', [
      ['routes', 'screens'],
      ['acts', 'common'],
      ['hooks'],
      ['networking'],
      ['theme', 'utils', 'assets'],
    ]),
    forbid(
      'procedures-have-no-react',
      source(
        `^apps/mobile/src/(${appProcedures.join('|')}|wording|stores|networking)/`,
      ),
      { path: 'node_modules/(react|react-i18next|@react-navigation)/' },
    ),
    forbid('sheets-run-in-a-browser', source('^packages/sheets/'), {
      dependencyTypes: ['core'],
    }),
    forbid('no-token-codec-on-a-phone', source('^apps/mobile/'), {
      path: '^packages/sts/',
    }),
    forbid(
      'no-preview-on-a-phone',
      { path: '^apps/mobile/src/', pathNot: '\\.web\\.tsx?$' },
      { path: '^apps/mobile/web/' },
    ),
    forbid(
      'no-test-code-in-the-product',
      source('^(apps/[^/]+/src|packages|cli)/'),
      { path: tests, pathNot: 'node_modules' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(android|ios)/' },
    tsConfig: { fileName: 'tsconfig.imports.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
