const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// Android hands an activity its original intent again when it restores the activity or opens it from
// Recents. expo-sharing reads that intent in `super.onCreate`, and would report the share twice.
const RESET_STATEMENTS = `    val isRelaunch = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRelaunch && intent.type != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

module.exports = function withShareIntentReset(appConfig) {
  return withMainActivity(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: RESET_STATEMENTS,
      tag: "share-intent-reset",
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return config;
  });
};
