const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const GUARD_SOURCE = `    val isRelaunch = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRelaunch && intent.type != null) {
      intent.action = android.content.Intent.ACTION_MAIN
    }`;

/**
 * When Android relaunches a task whose process has ended, it passes the task's first intent again,
 * so expo-sharing would deliver the share that once launched the app a second time. The guard
 * resets that intent before expo-sharing reads it. A new share arrives through onNewIntent.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withShareReplayGuard(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: GUARD_SOURCE,
      tag: 'share-replay-guard',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

module.exports = { withShareReplayGuard };
