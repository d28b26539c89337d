const { cpSync } = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// Metro cannot bundle SQLite's WebAssembly build, so the browser loads it as static files.
const sqliteDirectory = path.dirname(require.resolve("@sqlite.org/sqlite-wasm/package.json"));
cpSync(path.join(sqliteDirectory, "dist"), path.join(__dirname, "public/sqlite"), {
  recursive: true,
});

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
// The browser bundle holds the phone's services without running them, and expo-sqlite imports a .wasm file.
config.resolver.assetExts.push("wasm");
module.exports = config;
