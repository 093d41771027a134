const resolveWorklets = require('react-native-worklets/jest/resolver');

/**
 * Resolves gesture-handler to its `react-native` entry, as Metro does. The worklets Babel plugin
 * does not recognize the gesture callbacks in the CommonJS build that `main` names.
 */
module.exports = function resolveModule(request, options) {
  if (!request.startsWith('react-native-gesture-handler')) return resolveWorklets(request, options);
  return options.defaultResolver(request, {
    ...options,
    packageFilter: (manifest) => ({ ...manifest, main: manifest['react-native'] }),
  });
};
