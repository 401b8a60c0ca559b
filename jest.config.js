const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'standard-navigation',
  'clipper2-ts',
  '@sayem314',
  'geodesy',
  'fast-xml-builder',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 60_000,
};
