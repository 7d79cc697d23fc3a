const SWC_TRANSFORM = [
  '@swc/jest',
  {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.tsx?$': SWC_TRANSFORM},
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
      transform: {
        // Babel takes 50 ms a file, so it gets only the libraries that use Flow or worklets.
        '^(?!.*node_modules).*\\.tsx?$': SWC_TRANSFORM,
        'node_modules/(@?firebase|@react-navigation|@reduxjs|@shopify|immer|lucide-react-native|react-redux)/.*\\.m?js$':
          SWC_TRANSFORM,
        '\\.m?[jt]sx?$': 'babel-jest',
      },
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
