/** Name prefixes of the packages that ship code which Jest cannot load as it is. */
const NEED_BABEL = [
  ...['@?react-native', '@?expo', 'jest-expo', '@react-navigation', 'standard-navigation', '@shopify'],
  ...[
    'pdfkit',
    'fontkit',
    'restructure',
    'unicode-properties/',
    'unicode-trie/',
    'linebreak',
    'png-js',
    'dfa',
    'tiny-inflate',
    'brotli',
    '@noble',
  ],
  ...['@exodus', 'jschardet', 'read-excel-file'],
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/src/testing/environment.js',
  setupFiles: ['<rootDir>/src/testing/device.js'],
  transformIgnorePatterns: [`/node_modules/(?!${NEED_BABEL.join('|')})`],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: {
    '^fontkit$': '<rootDir>/../../node_modules/fontkit/dist/browser/index.js',
    '^pdfkit$': '<rootDir>/../../node_modules/pdfkit/js/pdfkit.browser.mjs',
    '^#binary-trie$': '<rootDir>/../../node_modules/unicode-properties/binaryTrie.browser.js',
  },
});

module.exports = { testTimeout: 180_000, projects: [project('ios'), project('android')] };
