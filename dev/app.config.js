const createProductionConfig = require("../app.config");

module.exports = () => ({
  ...createProductionConfig(),
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
});
