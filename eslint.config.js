import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["**/test/**", "e2e/**"];

function forbidImports(...group) {
  const message = "Imports run one way: mobile → core ← server.";
  return { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", ".data/", "mobile/ios/", "mobile/android/", "test-results/"]),
  { ignores: ["mobile/**"], extends: [typescript.configs.recommended] },
  {
    files: ["mobile/**"],
    extends: [expo],
    settings: { "import/resolver": { typescript: { project: "mobile/tsconfig.json" } } },
    // The type checker covers these, and they are the slowest rules by far.
    rules: { "import/namespace": "off", "import/no-named-as-default-member": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["core/src/**"],
    rules: {
      ...forbidImports("**/server/**", "**/mobile/**", "node:*"),
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: "Time is passed in.",
        },
      ],
    },
  },
  { files: ["server/src/**"], rules: forbidImports("**/mobile/**") },
  { files: ["mobile/{app,lib}/**"], rules: forbidImports("**/server/**", "node:*") },
);
