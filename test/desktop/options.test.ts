import type { NetworkInterfaceInfo } from "node:os";

import { listListeningHosts, listPairingHosts } from "@/desktop/addresses";
import { parseOptions } from "@/desktop/options";

test.each([
  [["--port", "70000"], "--port must be an integer"],
  [["--port", "80a"], "--port must be an integer"],
  [["--host", "farm"], "--host must be an IP address"],
  [["--data-directory", ""], "--data-directory must not be empty"],
  [["--colour"], "--colour"],
])("rejects the arguments %j", (args, expectedMessage) => {
  expect(() => parseOptions(args)).toThrow(expectedMessage);
});

test("adds a loopback listener only when host excludes loopback", () => {
  expect(listListeningHosts("192.168.1.20")).toEqual(["192.168.1.20", "127.0.0.1"]);
  expect(listListeningHosts("0.0.0.0")).toEqual(["0.0.0.0"]);
  expect(listListeningHosts("127.0.0.1")).toEqual(["127.0.0.1"]);
});

test("offers the local network addresses for pairing, the home network first", () => {
  const entries = ["127.0.0.1", "172.17.0.1", "203.0.113.7", "192.168.1.20"].map(
    (address) => ({ address, family: "IPv4", internal: address === "127.0.0.1" }) as NetworkInterfaceInfo,
  );
  expect(listPairingHosts("0.0.0.0", { all: entries })).toEqual(["192.168.1.20", "172.17.0.1"]);
});
