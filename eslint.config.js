const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

// Imports run one way: each folder may use only the folders listed beside it.
const MAY_IMPORT = {
  navigation: ["screens", "components", "store", "rules", "data", "theme", "i18n"],
  screens: ["components", "store", "rules", "data", "theme", "i18n", "assets"],
  components: ["scenes", "store", "rules", "data", "theme", "i18n", "assets"],
  store: ["rules", "data"],
  services: ["rules", "data", "i18n", "assets", "modules"],
  scenes: ["data"],
  i18n: ["rules", "locales"],
  theme: ["assets"],
  rules: ["data"],
  data: [],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: folder,
    from: ".",
    except: [folder, "node_modules", ...allowed],
  })),
  { target: ["App.js", "index.js"], from: ["dev", "test", "scripts"] },
];

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "ios", "android", "screenshots", "test-results"] },
  expo,
  {
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      "no-console": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    // A worklet captures what it uses when it is defined, so nothing is hoisted.
    files: ["scenes/**"],
    ignores: ["scenes/stage/SceneStage.js"],
    rules: { "no-use-before-define": ["error", { functions: false }] },
  },
  {
    files: ["scripts/**", "test/**", "plugins/**", "targets/**", "**/*.config.js"],
    languageOptions: { globals: globals.node },
  },
  {
    // The preview's services, for code that runs in its page.
    files: ["scripts/**", "test/browser/**"],
    languageOptions: { globals: { liftling: "readonly" } },
  },
  { files: ["scripts/**"], rules: { "no-console": "off" } },
  { files: ["test/**"], ignores: ["test/browser/**"], languageOptions: { globals: globals.jest } },
]);
