function addressInRelease(setting) {
  jest.replaceProperty(globalThis, "__DEV__", false);
  jest.replaceProperty(process, "env", { ...process.env, EXPO_PUBLIC_SERVER_URL: setting });
  jest.resetModules();
  return jest.requireActual("@/lib/api/address").SERVER_URL;
}

afterEach(() => jest.restoreAllMocks());

test.each(["http://127.0.0.1:8787", undefined])("a release build refuses the address %s", (setting) => {
  expect(() => addressInRelease(setting)).toThrow("https://");
});

test("a release build takes an HTTPS address", () => {
  expect(addressInRelease("https://127.0.0.1:8787/")).toBe("https://127.0.0.1:8787");
});
