const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      'coverage/',
      'test-results/',
      'vendor/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', '*.config.ts'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'components/**/*.tsx'],
    rules: { 'react-native/no-color-literals': 'error' },
  },
  {
    files: ['components/**/*.tsx'],
    ignores: ['components/generic/Touchable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity'],
          message:
            'Use components/generic/Touchable, which ignores the second press of a double tap.',
        },
      ],
    },
  },
];
