const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const importSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");

const TOOLING_FILES = [
  "__tests__/**",
  "test/**",
  "e2e/**",
  "plugins/**",
  "scripts/**",
  "**/*.config.js",
];
const APP_DIRECTORIES = [
  "api",
  "app",
  "components",
  "constants",
  "context",
  "design",
  "domain",
  "hooks",
  "notifications",
  "services",
  "storage",
  "sync",
];

function forbidImports(target, from) {
  return { target: target.map((name) => `./${name}`), from: from.map((name) => `./${name}`) };
}

const DEPENDENCY_ZONES = [
  forbidImports([...APP_DIRECTORIES, "App.js", "index.js"], ["dev", "test", "e2e", "scripts"]),
  forbidImports(
    APP_DIRECTORIES.filter((name) => name !== "services"),
    ["services"],
  ),
  forbidImports(["app", "components"], ["api", "storage", "sync", "notifications"]),
  forbidImports(["hooks", "context"], ["app", "components"]),
  forbidImports(
    ["api", "notifications", "storage", "sync"],
    ["app", "components", "context", "hooks"],
  ),
  forbidImports(["storage"], ["api", "notifications", "sync"]),
  forbidImports(
    ["domain"],
    APP_DIRECTORIES.filter((name) => !["constants", "domain"].includes(name)),
  ),
];

const BARREL_IMPORTS = ["date-fns", "es-toolkit", "lucide-react-native"].map((name) => ({
  name,
  message:
    "Import from the subpath of the one export: Metro bundles everything that a barrel names.",
}));

const ZOD_ROOT_IMPORT = {
  name: "zod",
  message: "Import from zod/v3: the root export bundles every locale, which takes over 0.5 MB.",
};

const WRAPPED_COMPONENTS = {
  name: "react-native",
  importNames: ["Alert", "Text", "TextInput", "TouchableOpacity"],
  message: "Use the primitive from components/ui.",
};

const NATIVE_MODULES = {
  group: [
    "expo-*",
    "!expo-font",
    "!expo-image",
    "!expo-router",
    "!expo-status-bar",
    "react-native-keychain",
    "@react-native-community/*",
  ],
  message: "Only services/ imports native modules; get the adapter from useServices().",
};

const HERMES_MESSAGE = "Hermes or React Native may lack it.";

function restrictProperties(properties, object) {
  return properties.map((property) => ({
    ...(object && { object }),
    property,
    message: HERMES_MESSAGE,
  }));
}

const PROPERTIES_MISSING_IN_HERMES = [
  restrictProperties(["toSorted", "toReversed", "toSpliced", "isWellFormed", "toWellFormed"]),
  restrictProperties(["isSubsetOf", "isSupersetOf", "isDisjointFrom", "symmetricDifference"]),
  restrictProperties(["throwIfAborted", "toBase64", "fromBase64"]),
  restrictProperties(["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"], "Intl"),
  restrictProperties(["Locale", "DisplayNames", "DurationFormat", "supportedValuesOf"], "Intl"),
  restrictProperties(["groupBy"], "Object"),
  restrictProperties(["groupBy"], "Map"),
  restrictProperties(["fromAsync"], "Array"),
  restrictProperties(["escape"], "RegExp"),
  restrictProperties(["withResolvers", "try"], "Promise"),
].flat();

const GLOBALS_MISSING_IN_HERMES = [
  "Buffer",
  "crypto",
  "document",
  "Iterator",
  "localStorage",
  "location",
  "navigator",
  "Temporal",
  "WebAssembly",
  "window",
  "Worker",
].map((name) => ({ name, message: HERMES_MESSAGE }));

// Matches calls such as `map.values().filter(...)`.
const ITERATOR_HELPERS = {
  selector:
    "MemberExpression[property.name!='next'][object.callee.object.name!='Object'][object.callee.property.name=/^(keys|values|entries|matchAll)$/]",
  message: HERMES_MESSAGE,
};

// Matches assertions such as `expect(screen.queryByText(text)).toBeNull()`.
const GENERIC_ELEMENT_MATCHERS = {
  selector:
    "MemberExpression[property.name=/^to(Be|BeNull|BeFalsy|Equal|HaveLength)$/][object.arguments.0.callee.property.name=/^(get|query)(All)?By/]",
  message:
    "Use toBeOnTheScreen or compare .length: on failure this matcher takes minutes to print React's tree.",
};

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "android",
    "ios",
    "server",
    "dev/public/sqlite",
    "api/schema.d.ts",
  ]),
  expoConfig,
  {
    plugins: { "simple-import-sort": importSort },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "react/no-unescaped-entities": "off",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      "import/no-restricted-paths": ["error", { zones: DEPENDENCY_ZONES }],
    },
  },
  {
    files: ["App.js", "index.js", ...APP_DIRECTORIES.map((name) => `${name}/**`)],
    rules: {
      "no-restricted-globals": ["error", ...GLOBALS_MISSING_IN_HERMES],
      "no-restricted-properties": ["error", ...PROPERTIES_MISSING_IN_HERMES],
      "no-restricted-syntax": ["error", ITERATOR_HELPERS],
      "no-restricted-imports": [
        "error",
        {
          paths: [...BARREL_IMPORTS, ZOD_ROOT_IMPORT, WRAPPED_COMPONENTS],
          patterns: [NATIVE_MODULES],
        },
      ],
    },
  },
  {
    files: ["services/**", "components/ui/Text.js", "components/ui/TextInput.js"],
    rules: { "no-restricted-imports": ["error", { paths: BARREL_IMPORTS }] },
  },
  {
    files: ["__tests__/**"],
    rules: { "no-restricted-syntax": ["error", GENERIC_ELEMENT_MATCHERS] },
  },
  { files: TOOLING_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  // The worker imports a file that exists only once Metro has copied it.
  { files: ["dev/public/**"], rules: { "import/no-unresolved": "off" } },
]);
