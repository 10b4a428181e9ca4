const { CodeGenerator, withAppDelegate, withMainActivity } = require('expo/config-plugins');

// Each snippet reads the locale that expo-localization reports first, from which src/App.js takes the language.
const SWIFT_SNIPPET = {
  anchor: /let delegate = ReactNativeDelegate\(\)/,
  lines: [
    'let isArabic = Locale(identifier: Locale.preferredLanguages.first ?? "en").language.languageCode?.identifier == "ar"',
    'RCTI18nUtil.sharedInstance()?.allowRTL(isArabic)',
    'RCTI18nUtil.sharedInstance()?.forceRTL(isArabic)',
  ],
};
const KOTLIN_SNIPPET = {
  anchor: /super\.onCreate\(/,
  lines: [
    'val isArabic = java.util.Locale.getDefault().language == "ar"',
    'com.facebook.react.modules.i18nmanager.I18nUtil.instance.allowRTL(this, isArabic)',
    'com.facebook.react.modules.i18nmanager.I18nUtil.instance.forceRTL(this, isArabic)',
  ],
};

function insertSnippet(config, { anchor, lines }) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: lines.map((line) => `    ${line}`).join('\n'),
    tag: 'layout-direction',
    anchor,
    offset: 0,
    comment: '    //',
  }).contents;
  return config;
}

/**
 * Mirrors the layout from the first launch if, and only if, the app is shown in Arabic. React Native 0.86 detects no
 * right-to-left language on Android, and expo-localization's supportsRTL mirrors English on a Hebrew or Persian
 * iPhone, so app.json must not set that option.
 */
module.exports = function withLayoutDirection(config) {
  return withMainActivity(
    withAppDelegate(config, (iosConfig) => insertSnippet(iosConfig, SWIFT_SNIPPET)),
    (androidConfig) => insertSnippet(androidConfig, KOTLIN_SNIPPET),
  );
};
