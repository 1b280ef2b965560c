const TEST_FILE = '\\.test\\.tsx?$';

/** Every layer throws these types. */
const ERROR_TYPES_FILE = '^app/data/core/errors\\.ts$';

/** Each layer of app/ may import only from itself and the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'features', 'data', 'platform'];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-only-lower-layers`,
  from: { path: `^app/${layer}/`, pathNot: TEST_FILE },
  to: { path: `^app/(${LAYERS.slice(0, index + 1).join('|')})/`, pathNot: ERROR_TYPES_FILE },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'screens-are-independent',
    from: { path: '^app/screens/([^/]+)/' },
    to: { path: '^app/screens/', pathNot: '^app/screens/$1/' },
  },
  {
    name: 'logic-has-no-react',
    from: { path: '^app/(features|data)/', pathNot: TEST_FILE },
    to: {
      path: [
        '^node_modules/(react|react-native[^/]*|expo[^/]*)/',
        '^app/(design/(theme|use)|navigation/)',
      ],
    },
  },
  {
    name: 'only-entry-points-import-device-adapters',
    from: {
      pathNot: [
        '^app/platform/device/',
        '^app/index\\.ts$',
        '^dev/createDevServices\\.ts$',
        TEST_FILE,
      ],
    },
    to: { path: '^app/platform/device/' },
  },
  {
    name: 'app-imports-no-development-code',
    from: { path: '^app/', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench)/' },
  },
  {
    name: 'app-imports-no-node-module-or-dev-dependency',
    from: { path: '^app/', pathNot: TEST_FILE },
    to: { dependencyTypes: ['core', 'npm-dev'] },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
