const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Metro uses the sheet's source, whose worklets our Babel plugin compiles; Jest would use its build.
module.exports = (request, options) =>
  resolveWithReanimated(
    request === '@gorhom/bottom-sheet' ? '@gorhom/bottom-sheet/src' : request,
    options,
  );
