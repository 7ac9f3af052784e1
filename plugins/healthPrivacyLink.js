// Health Connect's privacy link starts the app with an action and no address, which React Native
// does not pass on. The activity turns it into a link to the Privacy screen.
const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

function methodsFor(scheme) {
  return `
  private fun linkToPrivacyIfAsked(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${scheme}://profile/privacy")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    linkToPrivacyIfAsked(intent)
    super.onNewIntent(intent)
  }
`;
}

function inserted(src, place) {
  return CodeGenerator.mergeContents({ src, comment: "//", ...place }).contents;
}

module.exports = function withHealthPrivacyLink(config) {
  return withMainActivity(config, (android) => {
    android.modResults.contents = [
      {
        tag: "privacy-link",
        anchor: /^class MainActivity/,
        offset: 1,
        newSrc: methodsFor(config.scheme),
      },
      {
        tag: "start-at-privacy",
        anchor: /super\.onCreate\(/,
        offset: 0,
        newSrc: "    linkToPrivacyIfAsked(intent)",
      },
    ].reduce(inserted, android.modResults.contents);
    return android;
  });
};
