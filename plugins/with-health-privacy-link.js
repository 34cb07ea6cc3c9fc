const { AndroidConfig, withMainActivity } = require('expo/config-plugins');

const { addImports, appendContentsInsideDeclarationBlock } = AndroidConfig.CodeMod;

const CONVERSION_CALL = 'convertHealthPrivacyIntent(intent)';

/** @param {string} url */
function buildKotlinMethods(url) {
  return `
  override fun onNewIntent(intent: Intent) {
    ${CONVERSION_CALL}
    super.onNewIntent(intent)
  }

  private fun convertHealthPrivacyIntent(intent: Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = Intent.ACTION_VIEW
      intent.data = Uri.parse("${url}")
    }
  }
`;
}

/**
 * Makes Health Connect's privacy link open `url`. The link starts MainActivity with an action of its own and no
 * data, and React Native reports only an ACTION_VIEW intent with data as a deep link.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ url: string }>}
 */
module.exports = function withHealthPrivacyLink(config, { url }) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    // A prebuild without --clean passes the file that it has already changed.
    if (!modResults.contents.includes(CONVERSION_CALL)) {
      const source = addImports(modResults.contents, ['android.content.Intent', 'android.net.Uri'], false);
      modResults.contents = appendContentsInsideDeclarationBlock(
        source.replace(/override fun onCreate\(.*\{/, `$&\n    ${CONVERSION_CALL}`),
        'class MainActivity',
        buildKotlinMethods(url),
      );
    }
    return modConfig;
  });
};
