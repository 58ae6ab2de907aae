const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = '    super.onCreate(';
const GUARD = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
`;

/**
 * Android restores an app with the intent that first started it. If that was a share, its check
 * would run again unasked, so a restored activity drops the intent before any module reads it.
 */
module.exports = function withFreshIntents(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error('MainActivity does not call super.onCreate.');
    mod.modResults.contents = contents.replace(GUARD, '').replace(ANCHOR, GUARD + ANCHOR);
    return mod;
  });
};
