import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Platform } from "react-native";

import CameraQrScanner from "@/services/device/CameraQrScanner";
import { devicePickers } from "@/services/device/devicePickers";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null) }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DatePicker, TimePicker } = devicePickers;
const isAndroid = Platform.OS === "android";

const createPickerProps = () =>
  ({ colorScheme: "light", accentColor: "teal", onChange: jest.fn(), onDismiss: jest.fn() }) as const;

const getNativePickerProps = () =>
  jest.mocked(isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall?.[0];

beforeEach(() => jest.clearAllMocks());

test("opens the date picker at local noon, with limits that include their whole day", async () => {
  await render(
    <DatePicker
      {...createPickerProps()}
      value="2026-03-08"
      minimumDate="2026-03-01"
      maximumDate="2026-03-31"
      firstWeekday={1}
    />,
  );

  expect(getNativePickerProps()).toMatchObject({
    mode: "date",
    value: new Date(2026, 2, 8, 12),
    minimumDate: new Date(2026, 2, 1),
    maximumDate: new Date(2026, 2, 31, 23, 59),
  });
});

test("reports the local day of the picked instant", async () => {
  const props = createPickerProps();
  await render(<DatePicker {...props} value="2026-03-08" firstWeekday={1} />);

  getNativePickerProps().onValueChange({}, new Date(2026, 2, 9, 23, 30));

  expect(props.onChange).toHaveBeenCalledWith("2026-03-09");
});

test("reports the picked time as HH:MM", async () => {
  const props = createPickerProps();
  await render(<TimePicker {...props} value="07:00" uses24HourClock={false} />);

  getNativePickerProps().onValueChange({}, new Date(2026, 2, 9, 6, 5));

  expect(props.onChange).toHaveBeenCalledWith("06:05");
});

test("calls the latest onChange after a rerender, and opens no second dialog", async () => {
  const latestProps = createPickerProps();
  const { rerender } = await render(
    <DatePicker {...createPickerProps()} value="2026-03-08" firstWeekday={1} />,
  );
  await rerender(<DatePicker {...latestProps} value="2026-03-08" firstWeekday={1} />);

  getNativePickerProps().onValueChange({}, new Date(2026, 2, 9));

  expect(latestProps.onChange).toHaveBeenCalled();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("reports only the first QR code that the camera reads", async () => {
  const onScan = jest.fn();
  await render(<CameraQrScanner onScan={onScan} />);
  const [{ barcodeScannerSettings, onBarcodeScanned }] = jest.mocked(CameraView).mock.calls[0];

  onBarcodeScanned({ data: "first" });
  onBarcodeScanned({ data: "second" });

  expect(barcodeScannerSettings).toEqual({ barcodeTypes: ["qr"] });
  expect(onScan.mock.calls).toEqual([["first"]]);
});
