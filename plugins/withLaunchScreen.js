const fs = require("node:fs");
const path = require("node:path");

const { IOSConfig, withDangerousMod, withInfoPlist } = require("expo/config-plugins");

const COLOR_NAME = "LaunchBackground";
const IMAGE_NAME = "LaunchIcon";

/** Converts `#RRGGBB` to an asset catalog color. */
function toCatalogColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((byte) => `0x${byte}`);
  return { "color-space": "srgb", components: { red, green, blue, alpha: "1.000" } };
}

function writeAsset(directory, contents) {
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(
    path.join(directory, "Contents.json"),
    JSON.stringify({ ...contents, info: { author: "expo", version: 1 } }, null, 2),
  );
}

function writeLaunchAssets(projectRoot, { image, lightColor, darkColor }) {
  const catalog = path.join(IOSConfig.Paths.getSourceRoot(projectRoot), "Images.xcassets");
  writeAsset(path.join(catalog, `${COLOR_NAME}.colorset`), {
    colors: [
      { idiom: "universal", color: toCatalogColor(lightColor) },
      {
        idiom: "universal",
        appearances: [{ appearance: "luminosity", value: "dark" }],
        color: toCatalogColor(darkColor),
      },
    ],
  });

  const imageSet = path.join(catalog, `${IMAGE_NAME}.imageset`);
  const filename = path.basename(image);
  writeAsset(imageSet, { images: [{ idiom: "universal", scale: "3x", filename }] });
  fs.copyFileSync(path.join(projectRoot, image), path.join(imageSet, filename));
}

/** Shows the 3x `options.image`, centered on the theme's background, through `UILaunchScreen`. */
module.exports = function withLaunchScreen(config, options) {
  const configWithPlist = withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UILaunchStoryboardName;
    modConfig.modResults.UILaunchScreen = { UIColorName: COLOR_NAME, UIImageName: IMAGE_NAME };
    return modConfig;
  });
  return withDangerousMod(configWithPlist, [
    "ios",
    (modConfig) => {
      writeLaunchAssets(modConfig.modRequest.projectRoot, options);
      return modConfig;
    },
  ]);
};
