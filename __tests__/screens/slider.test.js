import { fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { KitProvider, Slider } from "../../components/ui";

function Kit({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <KitProvider>{children}</KitProvider>
    </SafeAreaInsetsContext>
  );
}

function adjust(value, actionName) {
  const onCommit = jest.fn();
  render(<Slider label="Share" value={value} max={80} onChange={() => {}} onCommit={onCommit} />, {
    wrapper: Kit,
  });
  fireEvent(screen.getByLabelText("Share"), "accessibilityAction", { nativeEvent: { actionName } });
  return onCommit.mock.calls;
}

test.each([
  [20, "increment", 21],
  [20, "decrement", 19],
  [80, "increment", 80],
  [0, "decrement", 0],
])("from %i, a screen reader's %s gives %i", (value, action, expected) => {
  expect(adjust(value, action)).toEqual([[expected]]);
});
