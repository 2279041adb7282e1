const path = require("node:path");

const extendConfig = require("../app.config");
const { expo } = require("../app.json");

// Asset paths in app.json are relative to the repository root, not to this project.
const config = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === "string" && value.startsWith("./assets/")
    ? path.join(__dirname, "..", value)
    : value,
);

module.exports = () =>
  extendConfig({
    config: {
      ...config,
      platforms: ["ios", "android", "web"],
      web: { output: "single", favicon: config.icon },
    },
  });
