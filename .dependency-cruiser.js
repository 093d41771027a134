/** For each layer, the other layers of this project that it may import. */
const ALLOWED_IMPORTS = {
  'src/domain/': [],
  'src/content/': ['src/domain/'],
  'src/services/': ['src/domain/'],
  'src/coach/': ['src/domain/', 'src/content/', 'src/services/'],
  'src/storage/': ['src/domain/', 'src/services/'],
  'src/sync/': ['src/domain/', 'src/services/', 'src/storage/'],
  'src/state/': ['src/(domain|content|services|coach|storage|sync)/'],
  'src/ui/': [],
  'src/screens/': ['src/(state|ui|domain|content|coach|services)/'],
  'src/App.tsx': ['src/(state|screens|ui|services)/'],
  'platform/': ['src/services/', 'src/domain/', 'modules/'],
  'modules/': [],
  'index.tsx': ['src/App.tsx', 'platform/'],
};

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  name: `imports-of-${layer}`,
  from: { path: `^${layer}` },
  to: { pathNot: [layer, ...allowedLayers, 'node_modules/'].map((prefix) => `^${prefix}`) },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'pure-domain',
    from: { path: '^src/domain/' },
    to: { path: '^node_modules/(?!(date-fns|valibot|fastest-levenshtein|papaparse)/)' },
  },
  {
    name: 'no-react-below-screens',
    from: { path: '^src/(content|coach|storage|sync|state)/' },
    to: { path: '^node_modules/(@types/)?(react|expo)' },
  },
  {
    name: 'screens-import-only-types',
    from: { path: '^src/screens/' },
    to: { path: '^src/(coach|services)/', dependencyTypesNot: ['type-only'] },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '^dev/dist/'] },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
