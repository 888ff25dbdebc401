const { withMainActivity } = require("expo/config-plugins");

const ANCHOR = "  override fun onCreate(savedInstanceState: Bundle?) {\n";

const handlers = (
  url,
) => `  private fun linkToPrivacy(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    linkToPrivacy(intent)
    super.onNewIntent(intent)
  }

${ANCHOR}    linkToPrivacy(intent)
`;

/** Health Connect asks for the privacy policy with intents that React Native doesn't pass on. This turns them into a link to `url`. */
module.exports = function withHealthPrivacyLink(config, url) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR))
      throw new Error("withHealthPrivacyLink doesn't know this MainActivity.");
    if (!contents.includes("linkToPrivacy"))
      mod.modResults.contents = contents.replace(ANCHOR, handlers(url));
    return mod;
  });
};
