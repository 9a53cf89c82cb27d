export const nodeProject = {
  rootDir: '../..',
  testEnvironment: 'node',
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};
