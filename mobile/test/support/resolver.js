const resolveNative = require('@react-native/jest-preset/jest/resolver');
const calendarSwap = require('../../calendarSwap');

/** Worklets has a JavaScript twin of its native runtime, which tests use. */
module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = isWorklets
    ? options.extensions.filter((name) => !name.includes('native'))
    : options.extensions;
  return resolveNative(calendarSwap(request, options.basedir), { ...options, extensions });
};
