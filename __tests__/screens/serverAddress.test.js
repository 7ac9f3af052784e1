import Constants from "expo-constants";
import { TurboModuleRegistry } from "react-native";
import { serverAddress } from "../../storage/device/host";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["Expo Go", "192.0.2.7:8081", undefined, "192.0.2.7"],
  ["a debug build", undefined, "http://192.0.2.8:8081/index.bundle?platform=ios", "192.0.2.8"],
  ["a debug build with its code inside", undefined, "file:///app/main.jsbundle", "localhost"],
])("%s looks for the server on the developer's machine", (_, hostUri, scriptURL, host) => {
  Constants.expoConfig.hostUri = hostUri;
  jest.spyOn(TurboModuleRegistry, "get").mockReturnValue({ getConstants: () => ({ scriptURL }) });
  expect(serverAddress()).toBe(`http://${host}:3000`);
});

test("a release has no such default", () => {
  jest.replaceProperty(globalThis, "__DEV__", false);
  expect(serverAddress).toThrow("https address");
});
