const path = require('node:path');

const eagerModules = require('./scripts/eager-modules');

const inProject = (file) => path.join(__dirname, file);

// Parts of libraries that the app never uses, and would set up on each start.
const TRIMS = {
  color$: inProject('lib/device/web/color.js'),
  'react-native-svg$': 'react-native-svg/lib/module/elements.web.js',
  './components/AnimatedFlatList.js': false,
  './components/AnimatedSectionList.js': false,
  // Every animation but the fades that open a modal.
  [require.resolve('react-native-animatable/definitions')]:
    'react-native-animatable/definitions/fading-entrances.js',
};

module.exports = {
  output: 'export',
  outputFileTracingRoot: __dirname,
  devIndicators: false,
  // Otherwise `next dev` writes files into the checkout.
  agentRules: false,
  experimental: {
    agentUpgrade: false,
    // babel.config.js is Metro's.
    forceSwcTransforms: true,
  },
  transpilePackages: [
    'react-native-animatable',
    'react-native-flash-message',
    'react-native-modal',
  ],
  webpack(config, {dev, isServer, webpack}) {
    const {alias, extensions} = config.resolve;
    Object.assign(alias, {
      'react-native$': inProject('lib/device/web/react-native.js'),
      ...TRIMS,
      // The app is never prerendered.
      ...(isServer && {[inProject('App')]: false}),
    });
    extensions.unshift('.web.js');
    config.plugins.push(
      new webpack.DefinePlugin({
        __DEV__: JSON.stringify(dev),
        ...(!isServer && {global: 'globalThis'}),
      }),
    );
    if (dev || isServer) return config;
    config.plugins.push(eagerModules);
    // With one page, the build needs neither Next's client nor its router.
    const entry = async () => {
      const entries = await config.entry();
      entries['pages/_app'].pop();
      return {...entries, main: [inProject('main.web.js')]};
    };
    return {...config, entry};
  },
};
