const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const TRANSPILED_PACKAGES =
  /node_modules[\\/](@react-native[\\/]assets-registry|react-native-(reanimated|worklets|reorderable-list|toast-message))[\\/]/;

module.exports = (_environment, {mode}) => ({
  context: ROOT_DIRECTORY,
  entry: './dev/index.browser.js',
  output: {path: path.join(ROOT_DIRECTORY, 'dist/web'), publicPath: '/'},
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  devtool: false,
  performance: false,
  stats: 'errors-warnings',
  // Optional icon packages that are required inside try/catch and are not installed.
  ignoreWarnings: [
    /Can't resolve '(@expo\/vector-icons|react-native-vector-icons|@react-native-vector-icons\/get-image)/,
  ],
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Libraries ship .web.js files; this project has none.
    extensions: ['.web.js', '.js', '.json'],
  },
  module: {
    rules: [
      {test: /\.js$/, resolve: {fullySpecified: false}, type: 'javascript/auto'},
      {
        test: /\.js$/,
        include: [path.join(ROOT_DIRECTORY, 'js'), path.join(ROOT_DIRECTORY, 'dev'), TRANSPILED_PACKAGES],
        loader: 'babel-loader',
        options: {
          babelrc: false,
          configFile: false,
          presets: [
            ['module:@react-native/babel-preset', {disableImportExportTransform: true, enableBabelRuntime: false}],
          ],
          plugins: ['react-native-worklets/plugin'],
        },
      },
      {test: /\.(png|jpg|ttf|mp4)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: 'web/index.html'}),
    new webpack.EnvironmentPlugin({API_URL: 'http://127.0.0.1:3000'}),
    new webpack.DefinePlugin({
      __DEV__: mode !== 'production',
      'process.env.JEST_WORKER_ID': 'undefined',
      // Keeps the icon package from importing expo-font.
      'globalThis.expo': 'undefined',
    }),
  ],
  devServer: {host: '127.0.0.1', historyApiFallback: true, client: {overlay: {runtimeErrors: false}}},
});
