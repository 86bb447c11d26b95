const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * React Native sends iOS requests through the shared URLCache, which would keep imported pages and
 * photos on disk after the user has deleted them. On Android, deleteModuleCaches removes that cache.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withUrlCacheDisabled(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
      tag: 'url-cache-disabled',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

module.exports = { withUrlCacheDisabled };
