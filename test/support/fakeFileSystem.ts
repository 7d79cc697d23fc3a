/** File contents by absolute path. */
export const fakeFiles = new Map();

const listPathsUnder = path =>
  [...fakeFiles.keys()].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));

/** An in-memory replacement for the react-native-blob-util module. */
export const fakeBlobUtil = {
  config: jest.fn(),
  fs: {
    dirs: {CacheDir: '/app/Library/Caches', DocumentDir: '/app/Documents'},
    exists: async path => listPathsUnder(path).length > 0,
    ls: async path => listPathsUnder(path).map(file => file.slice(path.length + 1).split('/')[0]),
    readFile: async (path, encoding) => fakeFiles.get(path).toString(encoding),
    writeFile: async (path, data, encoding) => fakeFiles.set(path, Buffer.from(data, encoding)),
    unlink: async path => listPathsUnder(path).forEach(filePath => fakeFiles.delete(filePath)),
  },
};
