import { createNavigationContainerRef, NavigationContainer, useNavigation } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";

import { ActionSheet } from "@/components/common/ActionSheet";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { DateField } from "@/components/common/DateField";
import { FormSheet } from "@/components/common/FormSheet";
import { FormTextField } from "@/components/common/FormTextField";
import { Header } from "@/components/common/Header";
import { ListRow } from "@/components/common/ListRow";
import { Screen } from "@/components/common/Screen";
import { SearchSheet } from "@/components/common/SearchSheet";
import { SelectField } from "@/components/common/SelectField";
import { Stepper } from "@/components/common/Stepper";
import { ToastHost } from "@/components/common/ToastHost";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { useToast } from "@/components/common/useToast";
import { FormattersContext } from "@/components/hooks/useFormatters";
import { ServicesContext } from "@/components/hooks/useServices";
import { AppearanceProvider } from "@/components/theme/AppearanceProvider";
import { createFormatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";

const formatters = createFormatters({
  languageTag: "en-US",
  uses24HourClock: false,
  currencyCode: null,
  weightUnit: "g",
  firstWeekday: 0,
});

function renderWithProviders(element, { font = "system", services = null } = {}) {
  return render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <FormattersContext value={formatters}>
          <AppearanceProvider theme="light" font={font} textScale={1}>
            {element}
            <ToastHost />
          </AppearanceProvider>
        </FormattersContext>
      </ServicesContext>
    </I18nextProvider>,
  );
}

const queryButton = (name) => screen.queryByRole("button", { name });
const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));
const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function ControlledField({ component: Component, initialValue, ...props }) {
  const [value, setValue] = useState(initialValue);
  return <Component value={value} onChange={setValue} {...props} />;
}

test("AppText applies the selected font", async () => {
  await renderWithProviders(<AppText>Radish</AppText>, { font: "dyslexic" });
  expect(screen.getByText("Radish")).toHaveStyle({ fontFamily: "OpenDyslexic3-Regular" });
});

describe("Stepper", () => {
  beforeEach(() =>
    renderWithProviders(
      <ControlledField component={Stepper} initialValue={8} label="Trays" min={1} max={9} />,
    ),
  );

  test("disables the increase button at max", async () => {
    await pressButton("Increase Trays");
    expect(screen.getByLabelText("Trays")).toHaveDisplayValue("9");
    expect(queryButton("Increase Trays")).toBeDisabled();
  });

  test("keeps a typed value above max and shows the range", async () => {
    await fireEvent.changeText(screen.getByLabelText("Trays"), "12");
    expect(screen.getByLabelText("Trays")).toHaveDisplayValue("12");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter a number from 1 to 9.");
  });

  test("ignores text that is not an integer", async () => {
    await fireEvent.changeText(screen.getByLabelText("Trays"), "1.5");
    expect(screen.getByLabelText("Trays")).toHaveDisplayValue("8");
  });
});

test("FormTextField submits the typed text", async () => {
  const onSubmit = jest.fn();
  function LabelForm() {
    const { control, handleSubmit } = useForm({ defaultValues: { trayLabel: "" } });
    return (
      <>
        <FormTextField control={control} name="trayLabel" label="Tray label" />
        <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      </>
    );
  }
  await renderWithProviders(<LabelForm />);
  await fireEvent.changeText(screen.getByLabelText("Tray label"), "Rack A1");
  await pressButton("Save");
  expect(onSubmit).toHaveBeenCalledWith({ trayLabel: "Rack A1" });
});

describe("DateField", () => {
  async function openPicker(presentation, initialValue) {
    const DatePicker = ({ onChange }) => (
      <Button label="September 2" onPress={() => onChange("2026-09-02")} />
    );
    const services = {
      pickers: { presentation, DatePicker },
      clock: { getNow: () => new Date(2026, 8, 1, 12) },
    };
    await renderWithProviders(
      <ControlledField component={DateField} initialValue={initialValue} label="Date" />,
      { services },
    );
    await pressButton(/^Date/);
  }

  test("closes a dialog picker after a change", async () => {
    await openPicker("dialog", "2026-09-01");
    await pressButton("September 2");
    expect(queryButton("September 2")).toBeNull();
    expect(queryButton("Date, Wed, Sep 2")).toBeOnTheScreen();
  });

  test("accepts today when Done closes an inline picker that had no value", async () => {
    await openPicker("inline", null);
    await pressButton("Done");
    expect(queryButton("Date, Tue, Sep 1")).toBeOnTheScreen();
  });
});

test("SelectField reports the option's value with its original type", async () => {
  const onChange = jest.fn();
  const options = [
    { value: 0, label: "Sunday" },
    { value: 1, label: "Monday" },
  ];
  await renderWithProviders(
    <SelectField label="Week start" options={options} value={0} onChange={onChange} />,
  );
  if (Platform.OS === "ios") await pressButton("Week start, Sunday");
  await fireEvent(screen.getByLabelText("Week start"), "valueChange", "1");
  expect(onChange).toHaveBeenCalledWith(1);
});

test("SelectField sets no item fontFamily, with which Android would drop the embedded font", async () => {
  const options = [{ value: 0, label: "Sunday" }];
  await renderWithProviders(<SelectField label="Week start" options={options} value={0} />, {
    font: "dyslexic",
  });
  if (Platform.OS === "ios") await pressButton("Week start, Sunday");
  expect(screen.getByLabelText("Week start").props.items[0].fontFamily).toBeUndefined();
});

test("an edited FormSheet asks before its screen is removed", async () => {
  const Stack = createStackNavigator();
  const navigationRef = createNavigationContainerRef();
  await renderWithProviders(
    <NavigationContainer ref={navigationRef} initialState={{ routes: [{ name: "List" }, { name: "Form" }] }}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">
          {() => <FormSheet isDirty title="Purchase" onClose={jest.fn()} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await act(() => navigationRef.goBack());

  expect(queryButton("Keep editing")).toBeOnTheScreen();
});

test("an ActionSheet action can open a dialog", async () => {
  const onConfirm = jest.fn();
  function DeleteMenu() {
    const [overlay, setOverlay] = useState("menu");
    const closeOverlay = () => setOverlay(null);
    return (
      <>
        <ActionSheet
          isOpen={overlay === "menu"}
          title="Radish"
          onClose={closeOverlay}
          actions={[{ label: "Delete", onPress: () => setOverlay("dialog") }]}
        />
        <ConfirmDialog
          isOpen={overlay === "dialog"}
          title="Delete it?"
          confirmLabel="Delete planting"
          onConfirm={onConfirm}
          onClose={closeOverlay}
        />
      </>
    );
  }
  await renderWithProviders(<DeleteMenu />);
  await pressButton("Delete");
  await pressButton("Delete planting");
  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole("heading")).toBeNull();
});

test("SearchSheet shows the no-match state when searchItems returns nothing", async () => {
  await renderWithProviders(
    <SearchSheet
      isOpen
      title="Variety"
      onClose={jest.fn()}
      searchLabel="Search varieties"
      searchItems={(query) => ["Radish"].filter((name) => name.includes(query))}
      getItemKey={String}
      renderItem={(name) => <ListRow title={name} />}
    />,
  );
  await fireEvent.changeText(screen.getByLabelText("Search varieties"), "Kale");
  await advanceTimers(100);
  expect(screen.getByRole("heading", { name: "No matches" })).toBeOnTheScreen();
});

describe("toast", () => {
  const onUndo = jest.fn();

  function HarvestButton() {
    const { showToast } = useToast();
    return (
      <Button
        label="Harvest"
        onPress={() => showToast({ message: "Harvested", action: { label: "Undo", onPress: onUndo } })}
      />
    );
  }

  beforeEach(async () => {
    onUndo.mockClear();
    await renderWithProviders(<HarvestButton />);
    await pressButton("Harvest");
  });

  test("removes its action once pressed", async () => {
    await pressButton("Undo");
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(queryButton("Undo")).toBeNull();
  });

  test("keeps its action for 8 seconds", async () => {
    await advanceTimers(7900);
    expect(queryButton("Undo")).toBeOnTheScreen();
    await advanceTimers(200);
    expect(queryButton("Undo")).toBeNull();
  });
});

describe("useLeaveConfirmation", () => {
  const Stack = createStackNavigator();
  const ListScreen = () => null;

  function EditedFormScreen() {
    const navigation = useNavigation();
    const { leaveDialog, allowLeave } = useLeaveConfirmation(true);
    const saveForm = () => {
      allowLeave();
      navigation.goBack();
    };
    return (
      <Screen header={<Header title="Edit" />} footer={<Button label="Save" onPress={saveForm} />}>
        {leaveDialog}
      </Screen>
    );
  }

  beforeEach(() =>
    renderWithProviders(
      <NavigationContainer initialState={{ routes: [{ name: "List" }, { name: "Form" }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={EditedFormScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    ),
  );

  test("stays on the screen after Keep editing", async () => {
    await pressButton("Back");
    await pressButton("Keep editing");
    expect(queryButton("Save")).toBeOnTheScreen();
  });

  test("leaves after Discard changes", async () => {
    await pressButton("Back");
    await pressButton("Discard changes");
    expect(queryButton("Save")).toBeNull();
  });

  test("leaves without a dialog after allowLeave", async () => {
    await pressButton("Save");
    expect(queryButton("Discard changes")).toBeNull();
    expect(queryButton("Save")).toBeNull();
  });
});
