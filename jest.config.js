const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.tsx?$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  moduleNameMapper: {'^pdfkit$': '<rootDir>/test/support/nativePdfkit.ts'},
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions/src,dev,test/static}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,modules,test/app}/**/*.test.{ts,tsx}'],
      modulePathIgnorePatterns: ['<rootDir>/build/'],
      transform: {'\\.m?[jt]sx?$': 'babel-jest'},
      transformIgnorePatterns: [
        'node_modules/(?!.*(react-native|react-navigation|gorhom|shopify|redux|immer|firebase|uuid))',
      ],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/{rules,functions}/**/*.test.ts'],
    },
  ],
};
