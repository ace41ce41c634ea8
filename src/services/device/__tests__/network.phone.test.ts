import { addEventListener, configure } from "@react-native-community/netinfo";
import { phoneNetwork } from "../network";

jest.mock("@react-native-community/netinfo", () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

test("disables NetInfo's reachability requests", () => {
  phoneNetwork.watch(jest.fn());
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("maps isConnected %s to online %s", (isConnected, expected) => {
  const listener = jest.fn();
  phoneNetwork.watch(listener);
  addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});
