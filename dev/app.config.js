// The development build is compiled from the root project; this one only serves its JavaScript.
const { name, slug, scheme, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/icon.png" },
};
