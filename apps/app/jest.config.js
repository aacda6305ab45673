const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/src/testing/environment.js',
  setupFiles: ['<rootDir>/src/testing/device.js'],
  // Most packages ship modules that Jest cannot load as they are. These few need no transform.
  transformIgnorePatterns: [
    '/node_modules/(canvaskit-wasm|react|react-reconciler|scheduler|@babel|yup|papaparse|@?jest[^/]*(?<!expo))/',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: {
    '^fontkit$': '<rootDir>/../../node_modules/fontkit/dist/browser/index.js',
    '^pdfkit$': '<rootDir>/../../node_modules/pdfkit/js/pdfkit.browser.mjs',
    '^#binary-trie$': '<rootDir>/../../node_modules/unicode-properties/binaryTrie.browser.js',
  },
});

module.exports = { testTimeout: 180_000, projects: [project('ios'), project('android')] };
