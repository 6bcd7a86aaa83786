const { withAppDelegate, withInfoPlist } = require("expo/config-plugins");

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      { UISceneConfigurationName: "Main", UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ],
  },
};
const CLASS_DECLARATION = /class AppDelegate: ExpoAppDelegate(?= \{)/;
const WINDOW_CREATION = /#if os\(iOS\).*\n\s*window = UIWindow[^#]*#endif\n+/;

function replaceRequired(source, pattern, replacement) {
  if (!pattern.test(source)) throw new Error(`AppDelegate.swift does not match ${pattern}.`);
  return source.replace(pattern, replacement);
}

/**
 * Moves window creation from the app delegate to Expo's scene delegate. An app built with the
 * iOS 27 SDK crashes at launch without a scene. Expo SDK 58 generates one, and replaces this plugin.
 */
module.exports = function withSceneLifecycle(config) {
  const configWithManifest = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return modConfig;
  });
  return withAppDelegate(configWithManifest, (modConfig) => {
    const source = replaceRequired(modConfig.modResults.contents, WINDOW_CREATION, "");
    modConfig.modResults.contents = replaceRequired(
      source,
      CLASS_DECLARATION,
      "$&, ExpoReactNativeFactoryProvider",
    );
    return modConfig;
  });
};
