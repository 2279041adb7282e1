const extendConfig = require("../app.config");
const { expo } = require("../app.json");

// Asset paths are relative to the project root, which is dev/ here.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = () =>
  extendConfig({
    config: {
      ...config,
      platforms: ["ios", "android", "web"],
      web: { output: "single", favicon: "../assets/splash.png" },
    },
  });
