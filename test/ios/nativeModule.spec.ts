import path from "node:path";

import { expect, test } from "@playwright/test";
import ts from "typescript";

import { SERVICE_ERROR_CODES } from "@/services/serviceError";

import {
  findCaptures,
  listSwiftFiles,
  MODULE_DIRECTORY,
  readText,
  runExpoTool,
} from "./projectFiles";

const INDEX_SOURCE = readText(MODULE_DIRECTORY, "index.ts");
const MODULES = [...INDEX_SOURCE.matchAll(/requireNativeModule<(\w+)>\("(\w+)"\)/g)].map(
  ([, className, moduleName]) => ({ className, moduleName }),
);
const SWIFT_FILES = listSwiftFiles(path.join(MODULE_DIRECTORY, "ios"));

const readSwiftFile = (name) =>
  readText(SWIFT_FILES.find((filePath) => path.basename(filePath) === `${name}.swift`));

/** Returns the functions and events of the type `typeName` in types.ts. */
function readTypeScriptContract(typeName) {
  const typesPath = path.join(MODULE_DIRECTORY, "types.ts");
  const program = ts.createProgram([typesPath], {
    types: [],
    paths: { "@/*": [path.join(MODULE_DIRECTORY, "../../*")] },
  });
  const checker = program.getTypeChecker();
  const typeSymbol = checker
    .getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(typesPath)))
    .find((symbol) => symbol.name === typeName);

  const contract = { functions: {}, events: [] };
  for (const { name, valueDeclaration } of checker
    .getDeclaredTypeOfSymbol(typeSymbol)
    .getProperties()) {
    if (name === "addListener") {
      contract.events = findCaptures(valueDeclaration.parameters[0].getText(), /"(\w+)"/g);
    } else {
      contract.functions[name] = {
        isAsync: valueDeclaration.type.getText().startsWith("Promise<"),
        parameterCount: valueDeclaration.parameters.length,
      };
    }
  }
  return contract;
}

function readSwiftContract(className) {
  const source = readSwiftFile(className);
  const definitions = [...source.matchAll(/(Async)?Function\("(\w+)"\) \{\s*\(([^)]*)\)/g)];
  return {
    functions: Object.fromEntries(
      definitions.map(([, asyncPrefix, name, parameters]) => [
        name,
        { isAsync: Boolean(asyncPrefix), parameterCount: parameters.split(":").length - 1 },
      ]),
    ),
    events: findCaptures(source.match(/Events\(.*\)/)?.[0] ?? "", /"(\w+)"/g),
  };
}

test("autolinking registers every module, and not the build plugin", () => {
  const { modules } = JSON.parse(
    runExpoTool("expo-modules-autolinking", ["resolve", "--platform", "apple", "--json"]),
  );
  const localModule = modules.find(({ packageName }) => packageName === "system-services");
  expect(localModule.pods.map(({ podName }) => podName)).toEqual(["SystemServices"]);
  expect(localModule.modules.map((entry) => entry.class)).toEqual(
    MODULES.map(({ className }) => className),
  );
  expect(localModule.appDelegateSubscribers).toEqual(["NotificationSubscriber"]);
  expect(modules.map(({ packageName }) => packageName)).not.toContain("@bacons/apple-targets");
});

for (const { className, moduleName } of MODULES) {
  test(`${className} declares the name, functions and events that TypeScript uses`, () => {
    expect(readSwiftFile(className)).toContain(`Name("${moduleName}")`);
    expect(readSwiftContract(className)).toEqual(readTypeScriptContract(className));
  });
}

test("the token label view is declared with the props that TypeScript passes", () => {
  const [, moduleName, viewName] = INDEX_SOURCE.match(
    /requireNativeView<.*>\(\s*"(\w+)",\s*"(\w+)"/,
  );
  const { className } = MODULES.find((entry) => entry.moduleName === moduleName);
  expect(readSwiftFile(className)).toContain(`View(${viewName}.self)`);
  expect(findCaptures(readSwiftFile(viewName), /@Field var (\w+)/g)).toEqual(["kind", "token"]);
});

test("every Swift error code exists in TypeScript", () => {
  const codes = findCaptures(readSwiftFile("ServiceError"), /case (\w+)/g);
  expect(codes).toContain("unknown");
  expect(SERVICE_ERROR_CODES).toEqual(expect.arrayContaining(codes));
});

test("the core imports only Foundation", () => {
  const imports = listSwiftFiles(path.join(MODULE_DIRECTORY, "ios/Core")).flatMap((filePath) =>
    findCaptures(readText(filePath), /^import (\w+)/gm),
  );
  expect(new Set(imports)).toEqual(new Set(["Foundation"]));
});

test("the StoreKit configuration has the module's products, each with a 7-day trial", () => {
  const productIds = findCaptures(readSwiftFile("StoreModels"), /"([\w.]+)": "(?:month|year)ly"/g);
  const { subscriptionGroups } = JSON.parse(readText(MODULE_DIRECTORY, "Products.storekit"));
  const introductoryOffer = { paymentMode: "free", subscriptionPeriod: "P1W" };
  expect(subscriptionGroups).toMatchObject([
    {
      subscriptions: [
        { productID: productIds[0], recurringSubscriptionPeriod: "P1M", introductoryOffer },
        { productID: productIds[1], recurringSubscriptionPeriod: "P1Y", introductoryOffer },
      ],
    },
  ]);
});
