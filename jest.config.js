/** Packages that ship JSX, Flow or ES modules, matched by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'stemmer',
];

function createProject(platform) {
  // The platform presets name no Babel preset and do not transform .mjs files.
  const babelTransformer = [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      // Metro implements import(), and Jest does not.
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/platform', '<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx', `**/*.test.${platform}.tsx`],
    resolver: '<rootDir>/test/native/support/resolver.js',
    transform: { '\\.[jt]sx?$': babelTransformer, '\\.mjs$': babelTransformer },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    clearMocks: true,
    // Transitions and the toast use setTimeout. React's scheduler needs the real setImmediate.
    fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
