const APP_SOURCE = /[\\/]src[\\/](presentation|bootstrap)[\\/](?!.*__tests__)/;

// Metro runs the React Compiler because app.config.ts enables it. Jest does not read that
// setting, so the plugin is added here and screen tests run the code that the app ships.
module.exports = function configureBabel(api) {
  const reactCompiler = {
    test: (fileName = '') => APP_SOURCE.test(fileName) && !fileName.includes('node_modules'),
    plugins: ['babel-plugin-react-compiler'],
  };
  return {
    presets: [require.resolve('expo/internal/babel-preset')],
    overrides: api.env('test') ? [reactCompiler] : [],
  };
};
