import * as fc from "fast-check";

import {
  buildPairingUrl,
  formatDesktopAddress,
  parseDesktopAddress,
  parsePairingUrl,
} from "@/domain/sync/desktopAddress";
import { parsePairingCode } from "@/domain/sync/pairingForm";

test.each([
  ["192.168.1.20", "192.168.1.20", 8765],
  [" Farm-PC.local ", "farm-pc.local", 8765],
  ["farmpc", "farmpc", 8765],
  ["169.254.10.2", "169.254.10.2", 8765],
  ["172.31.0.4:9000", "172.31.0.4", 9000],
  ["http://10.0.0.5:9000/", "10.0.0.5", 9000],
  ["http://[fd00::5]:9000", "fd00::5", 9000],
  ["::1", "::1", 8765],
])("accepts %j", (hostText, host, port) => {
  expect(parseDesktopAddress(hostText, "8765")).toEqual({ address: { host, port } });
});

test.each(["203.0.113.5", "172.32.0.1", "0.0.0.0", "example.com", "farm.local.example.com", "2001:db8::1"])(
  "rejects %j as not local",
  (hostText) => {
    expect(parseDesktopAddress(hostText, "8765")).toEqual({ error: "hostNotLocal" });
  },
);

test.each([
  "",
  "3405803781",
  "0xcb007105",
  "010.0.0.1",
  "10.0.1",
  "farm pc",
  "farmpc@example.com",
  "https://farmpc",
])("rejects %j as invalid", (hostText) => {
  expect(parseDesktopAddress(hostText, "8765")).toEqual({ error: "hostInvalid" });
});

test.each(["", "0", "65536", "80.5", "1e3", "-1"])("rejects the port %j", (portText) => {
  expect(parseDesktopAddress("farmpc", portText)).toEqual({ error: "portInvalid" });
});

test.each(["192.168.1.20", "fd00::5"])("parses the pairing URL that it builds for %s", (host) => {
  expect(parsePairingUrl(buildPairingUrl({ host, port: 9000 }))).toEqual({ address: { host, port: 9000 } });
});

test("returns undefined for a URL that is not a pairing URL", () => {
  expect(parsePairingUrl("traylight://planting/1")).toBeUndefined();
});

const FRAGMENTS = [
  "http://",
  "10",
  "127",
  "192.168",
  "203",
  "0x7f",
  "0",
  "01",
  "1",
  "fd00",
  "ffff",
  "farm",
  "local",
  "com",
];
const SEPARATORS = [..."....::/@[]%#?&=\\ -\n。"];
const addressTextArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGMENTS, ...SEPARATORS), maxLength: 8 }),
  fc.string({ unit: "binary" }),
  fc.ipV4(),
  fc.ipV4Extended(),
  fc.ipV6(),
  fc.domain(),
);
const LOCAL_HOSTNAME_PATTERN =
  /^(?:(?:10|127)(?:\.\d+){3}|(?:192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+){2}|\[(?:::1|f[cd]\w\w:.*|fe[89ab]\w:.*)\]|[a-z0-9-]+|[a-z0-9.-]+\.local)$/;

test("accepts only text whose URL has a local hostname according to the WHATWG parser", () => {
  fc.assert(
    fc.property(addressTextArbitrary, (text) => {
      const results = [
        parseDesktopAddress(text, "8765"),
        parsePairingUrl(`traylight://pair?port=8765&host=${text}`),
      ];
      for (const result of results) {
        if (result === undefined || "error" in result) continue;
        expect(new URL(`http://${formatDesktopAddress(result.address)}`).hostname).toMatch(
          LOCAL_HOSTNAME_PATTERN,
        );
      }
    }),
    { numRuns: 5000 },
  );
});

test.each(["012345", "012 345", " 012-345\n"])("reads the pairing code %j", (text) => {
  expect(parsePairingCode(text)).toBe("012345");
});

test("returns either undefined or the six digits of the text as the pairing code", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(..."0123456789 -.e+\n٣"),
    minLength: 4,
    maxLength: 9,
  });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const digits = text.replace(/[^0-9]/g, "");
      const isValid = digits.length === 6 && !/[.e+٣]/.test(text);
      expect(parsePairingCode(text)).toBe(isValid ? digits : undefined);
    }),
    { numRuns: 2000 },
  );
});
