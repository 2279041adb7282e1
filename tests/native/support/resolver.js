const resolveModule = require("react-native-reanimated/jest/resolver");

/** Resolves the builds that Metro bundles, where Jest's choice would behave differently. */
module.exports = (request, options) => {
  // The Node build of Firebase would open real connections.
  if (/^@?firebase\//.test(request))
    return resolveModule(request, {
      ...options,
      conditions: ["react-native", "require", "default"],
    });
  // The worklets of the sheet's CommonJS build capture whole modules.
  return resolveModule(request === "@gorhom/bottom-sheet" ? `${request}/src` : request, options);
};
