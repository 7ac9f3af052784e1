// The native modules that jest-expo does not stand in for.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

// It does not encrypt. The browser tests run the real cipher.
jest.mock("expo-crypto", () => {
  const key = { encoded: async () => "00" };
  return {
    randomUUID: require("node:crypto").randomUUID,
    AESEncryptionKey: { generate: async () => key, import: async () => key },
    AESSealedData: { fromParts: (iv, rest) => iv + rest },
    aesEncryptAsync: async (bytes) => ({ combined: (form) => Buffer.from(bytes).toString(form) }),
    aesDecryptAsync: async (text) => Buffer.from(text, "base64"),
  };
});

jest.mock("expo-notifications", () => require("../fakeNotifications.js").fakeNotifications());

jest.mock("@kingstinct/react-native-healthkit", () => require("../fakeHealth.js").fakeHealthKit());

// Android's date and time dialogs.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));

// Only the bundler can list a folder's modules.
jest.mock("../../hooks/routeFiles", () => ({ routeFiles: { keys: () => [] } }));

jest.mock("expo-haptics", () => ({ selectionAsync: async () => {} }));

jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));

// The preset's modal never reports that it has closed, as the one on iOS does.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { useEffect, useEffectEvent } = require("react");
  function Modal({ visible = true, onDismiss, children }) {
    const report = useEffectEvent(() => onDismiss?.());
    useEffect(() => void (visible || report()), [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

// No request leaves a screen test: the phone is always out of signal.
jest.mock("axios", () => {
  const axios = jest.requireActual("axios");
  axios.defaults.adapter = (config) =>
    Promise.reject(new axios.AxiosError("No signal", "ERR_NETWORK", config));
  return axios;
});

// The router's test library swaps in this mock, which lacks the hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
