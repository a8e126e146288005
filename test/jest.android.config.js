import ios from './jest.config.js';

const [[scripts, [babelJest, options]]] = Object.entries(ios.transform);

export default {
  ...ios,
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test/screens/phone'],
  transform: {
    [scripts]: [babelJest, { ...options, caller: { ...options.caller, platform: 'android' } }],
  },
};
