const PRODUCTION_CODE =
  '^(index\\.js|App\\.tsx|(components|services|formats|geometry|models|native|stylesheets|translation)/)';
const DEVICE_LIBRARIES =
  'node_modules/(react-native-(maps|sqlite-storage|geolocation-service|background-geolocation|permissions|image-picker|fs|compass-heading|share|zip-archive)|@react-native-documents/picker|@sayem314/react-native-keep-awake|@react-native-community/(netinfo|datetimepicker))/';

const createRule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    createRule('no-cycles', {}, { circular: true }),
    createRule(
      'models-import-no-other-layer',
      { path: '^models/' },
      { path: PRODUCTION_CODE, pathNot: '^models/' },
    ),
    createRule(
      'geometry-imports-only-models',
      { path: '^geometry/' },
      { path: PRODUCTION_CODE, pathNot: '^(geometry|models)/' },
    ),
    createRule(
      'formats-import-only-models',
      { path: '^formats/' },
      { path: PRODUCTION_CODE, pathNot: '^(formats|models)/' },
    ),
    createRule(
      'generic-components-are-primitives',
      { path: '^components/generic/' },
      { path: PRODUCTION_CODE, pathNot: '^(components/generic|stylesheets)/' },
    ),
    createRule(
      'services-import-only-lower-layers',
      { path: '^services/' },
      {
        path: PRODUCTION_CODE,
        pathNot: '^(services|formats|geometry|models)/',
      },
    ),
    createRule(
      'no-react-below-components',
      { path: '^(services|formats|geometry|models)/' },
      { path: 'node_modules/@?react', pathNot: 'react-native-uuid' },
    ),
    createRule(
      'native-imported-only-by-entry-point',
      { pathNot: '^(index\\.js|native/|test/native/)' },
      { path: '^native/' },
    ),
    createRule(
      'device-libraries-only-in-native',
      { pathNot: '^(native/|test/native/)' },
      { path: DEVICE_LIBRARIES },
    ),
    createRule(
      'production-imports-no-tooling',
      { path: PRODUCTION_CODE },
      { path: '^(dev|test|scripts)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(android|ios|build|coverage|test-results|vendor)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
