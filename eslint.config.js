const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const checkFile = require("eslint-plugin-check-file");

/** A feature may import only the features listed before it, so features form no cycle. */
const FEATURE_ORDER = [
  "missing-record",
  "receipts",
  "reminders",
  "inbox",
  "premium",
  "earn",
  "payoff",
  "payments",
  "sharing",
  "analytics",
  "budget",
  "counterparties",
  "obligation-form",
  "obligations",
  "obligation-detail",
  "backup",
  "import-export",
  "auth",
  "pin-lock",
  "help",
  "onboarding",
  "settings",
  "home",
];

/** For each layer of `src`, the other layers that it may import. */
const LAYER_IMPORTS = {
  domain: [],
  locales: ["domain"],
  styles: ["domain"],
  lib: ["domain", "locales"],
  services: ["domain", "lib"],
  data: ["domain", "lib", "services"],
  components: ["domain", "lib", "services", "styles"],
  features: ["domain", "lib", "services", "styles", "data", "components"],
  root: ["domain", "lib", "services", "styles", "data", "components", "features"],
  app: ["components", "features", "root"],
};

const TOOLING_PATTERN = {
  regex: "^\\.{1,2}/(.*/)?(dev|scripts|bench|tests)/",
  message: "Production code must not import dev tooling.",
};
const PARENT_PATTERN = { regex: "^\\.\\./", message: "Import through the @/ alias." };
const BARREL_PATTERN = {
  regex: "^(date-fns|@expo/vector-icons)$",
  message: "Import by subpath to keep the bundle small.",
};
const FIREBASE_PATTERN = { regex: "^@?firebase", message: "Only src/services imports Firebase." };
const PLATFORM_PATTERN = {
  regex: "^@?(react|expo)",
  message: "src/domain is platform-independent.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns: [TOOLING_PATTERN, ...patterns] }] },
  };
}

function buildLayerPatterns(layer) {
  const allowedLayers = [layer, ...LAYER_IMPORTS[layer]];
  return [
    PARENT_PATTERN,
    BARREL_PATTERN,
    {
      regex: `^@/(?!(${allowedLayers.join("|")})(/|$))`,
      message: `src/${layer} may import only: ${allowedLayers.join(", ")}.`,
    },
    ...(layer === "services" ? [] : [FIREBASE_PATTERN]),
    ...(layer === "domain" ? [PLATFORM_PATTERN] : []),
  ];
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "**/functions/lib/", "test-results/", "android/", "ios/"] },
  expoConfig,
  prettierConfig,
  {
    plugins: { "check-file": checkFile },
    rules: {
      "prefer-arrow-callback": ["error", { allowNamedFunctions: true }],
      "prefer-template": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: "fc.assert is asynchronous; await it.",
        },
      ],
      "check-file/filename-naming-convention": [
        "error",
        { "**/*.{ts,tsx}": "KEBAB_CASE" },
        { ignoreMiddleExtensions: true },
      ],
      // These rules parse every imported package; tsc reports the same errors.
      "import/namespace": "off",
      "import/default": "off",
      "import/named": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**", "**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["src/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes lacks it." }],
    },
  },
  { files: ["src/app/**"], rules: { "check-file/filename-naming-convention": "off" } },
  ...Object.keys(LAYER_IMPORTS).map((layer) =>
    restrictImports([`src/${layer}/**`], buildLayerPatterns(layer)),
  ),
  ...FEATURE_ORDER.map((feature, index) =>
    restrictImports(
      [`src/features/${feature}/**`],
      [
        ...buildLayerPatterns("features"),
        {
          regex: `^@/features/(?!(${FEATURE_ORDER.slice(0, index + 1).join("|")})/)`,
          message: `${feature} may import only the features before it in FEATURE_ORDER.`,
        },
      ],
    ),
  ),
  restrictImports(["index.ts"], []),
  restrictImports(
    ["functions/**"],
    [
      {
        regex: "^@/(?!domain(/|$))|\\.\\./src/",
        message: "Functions import only @/domain from src.",
      },
    ],
  ),
]);
