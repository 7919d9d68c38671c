const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-community/(datetimepicker|geolocation|netinfo)',
  '@react-native-documents/picker',
  'react-native-(blob-util|image-picker|keychain|localize|maps|quick-crypto)',
];
const REACT_PACKAGES = 'node_modules/(@types/)?(react|react-native)/';
const SERVER_PACKAGES = Object.keys(
  require('./server/package.json').dependencies,
);

function forbidImport(name, from, to) {
  return {name, severity: 'error', from, to};
}

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, {circular: true}),
    forbidImport(
      'models-import-only-models',
      {path: '^models/'},
      {pathNot: '^(models|node_modules)/'},
    ),
    forbidImport(
      'services-import-only-models',
      {path: '^services/'},
      {pathNot: '^(services|models|node_modules)/'},
    ),
    forbidImport(
      'stores-import-only-services',
      {path: '^stores/'},
      {pathNot: '^(stores|services|models|node_modules)/'},
    ),
    forbidImport(
      'no-react-below-components',
      {path: '^(models|services|stores|server)/'},
      {path: REACT_PACKAGES},
    ),
    forbidImport(
      'server-imports-only-models',
      {path: '^server/'},
      {pathNot: '^(server|models|node_modules)/', dependencyTypesNot: ['core']},
    ),
    // The server's production install has none of the app's packages.
    forbidImport(
      'server-reaches-only-its-own-packages',
      {path: '^server/(main|cli)\\.ts$'},
      {
        path: 'node_modules/',
        pathNot: `node_modules/(${SERVER_PACKAGES.join('|')})/`,
        reachable: true,
      },
    ),
    forbidImport(
      'device-libraries-only-in-adapters',
      {pathNot: '^adapters/'},
      {
        path: `node_modules/(${DEVICE_LIBRARIES.join('|')})/`,
        dependencyTypesNot: ['type-only', 'type-import'],
      },
    ),
    forbidImport(
      'app-and-adapters-only-from-entry-points',
      {pathNot: '^(index\\.js|adapters/|dev/|test/|bench/)'},
      {path: '^(App\\.tsx|adapters/)'},
    ),
    forbidImport(
      'no-development-code-in-release',
      {pathNot: '^(dev|test|bench)/'},
      {path: '^(dev|test|bench)/'},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '^(android|ios|build|coverage|\\.dev-data)/'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
