const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// Android hands an activity its original intent again when it restores the activity or opens it from
// Recents. Without this reset before `super.onCreate`, a share or a deep link would be handled twice.
const RESET_REPLAYED_INTENT = {
  tag: "reset-replayed-intent",
  anchor: /super\.onCreate\(/,
  comment: "    //",
  newSrc: `    val isRelaunch = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRelaunch && (intent.type != null || intent.data != null)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`,
};

// After process death, a deep link reaches `onNewIntent` before JavaScript runs, and React Native
// drops it. Once it is the activity's intent, `Linking.getInitialURL` returns it.
const STORE_NEW_INTENT = {
  tag: "store-new-intent",
  anchor: /override fun onCreate\(/,
  comment: "  //",
  newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
};

module.exports = function withLatestIntent(appConfig) {
  return withMainActivity(appConfig, (config) => {
    for (const insertion of [RESET_REPLAYED_INTENT, STORE_NEW_INTENT]) {
      config.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: config.modResults.contents,
        offset: 0,
      }).contents;
    }
    return config;
  });
};
