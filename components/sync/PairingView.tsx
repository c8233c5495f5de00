import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { CenteredMessage } from "@/components/common/CenteredMessage";
import { FormTextField } from "@/components/common/FormTextField";
import { Header } from "@/components/common/Header";
import { Screen } from "@/components/common/Screen";
import { useLeaveConfirmation } from "@/components/common/useLeaveConfirmation";
import { useGuardedTask } from "@/components/hooks/useGuardedTask";
import { useAppDispatch } from "@/components/hooks/useStore";
import { SpotIllustration } from "@/components/illustrations/SpotIllustration";
import { FailureBanner } from "@/components/sync/FailureBanner";
import { PairingScanSheet } from "@/components/sync/PairingScanSheet";
import { ReplacedVersionList } from "@/components/sync/ReplacedVersionList";
import { WifiNotice } from "@/components/sync/WifiNotice";
import { useAppearance } from "@/components/theme/useAppearance";
import { DEFAULT_DESKTOP_PORT, parseDesktopAddress } from "@/domain/sync/desktopAddress";
import { pairingFormSchema } from "@/domain/sync/pairingForm";
import type { DesktopAddress } from "@/domain/sync/syncState";
import { pairDesktop } from "@/store/sync/pairing";
import type { SyncFailure } from "@/store/sync/syncFailure";

interface PairingViewProps {
  currentAddress: DesktopAddress | null;
  onPaired: () => void;
  /** Returns to the current pairing. */
  onCancel?: () => void;
}

export function PairingView({ currentAddress, onPaired, onCancel }: PairingViewProps): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const { isLargeText } = useAppearance();
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useGuardedTask();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isScanning, setIsScanning] = useState(false);
  const [failure, setFailure] = useState<SyncFailure>();
  const { control, handleSubmit, getValues, setValue, setFocus, clearErrors, formState } = useForm({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: {
      host: currentAddress?.host ?? "",
      port: String(currentAddress?.port ?? DEFAULT_DESKTOP_PORT),
      code: "",
    },
  });
  const { leaveDialog } = useLeaveConfirmation(formState.isDirty);

  function fillAddress({ host, port }: DesktopAddress): void {
    setValue("host", host, { shouldDirty: true });
    setValue("port", String(port), { shouldDirty: true });
    clearErrors(["host", "port"]);
  }

  /** Splits a pasted "http://host:port/" between the two fields. */
  function normalizeAddress(): void {
    const result = parseDesktopAddress(getValues("host"), getValues("port"));
    if ("address" in result) fillAddress(result.address);
  }

  function submitForm(skipsWifiCheck: boolean): void {
    const submitPairing = handleSubmit(async (input) => {
      Keyboard.dismiss();
      fillAddress(input.address);
      setFailure(undefined);
      const newFailure = await dispatch(pairDesktop(input, { skipsWifiCheck }));
      setFailure(newFailure);
      if (newFailure === undefined) onPaired();
      else scrollRef.current?.scrollTo({ y: 0 });
    });
    runTask(submitPairing, { context: "Pairing", failureMessage: t("failure.unexpected.title") });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={t("title")} />}
      footer={
        <Button
          label={t(isRunning ? "form.pairing" : "form.pair")}
          isLoading={isRunning}
          onPress={() => submitForm(false)}
        />
      }
    >
      {/* An unpaired phone has no other view for its unresolved versions. */}
      {currentAddress === null && <ReplacedVersionList />}
      {failure ? (
        <FailureBanner failure={failure} onTryAnyway={() => submitForm(true)} />
      ) : (
        <View className="gap-3 pb-2">
          <WifiNotice />
          {!isLargeText && (
            <View className="items-center">
              <SpotIllustration name="sync" />
            </View>
          )}
          <CenteredMessage title={t("intro.title")} message={t("intro.message")} />
        </View>
      )}
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label={t("form.scan")}
        onPress={() => setIsScanning(true)}
      />
      <AppText variant="caption" color="textMuted" className="text-center">
        {t("form.orType")}
      </AppText>
      <View className={isLargeText ? "gap-3" : "flex-row gap-3"}>
        <FormTextField
          control={control}
          name="host"
          label={t("form.host")}
          placeholder={t("form.hostPlaceholder")}
          className={isLargeText ? "" : "flex-1"}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onEndEditing={normalizeAddress}
          onSubmitEditing={() => setFocus("code")}
        />
        <FormTextField
          control={control}
          name="port"
          label={t("form.port")}
          className={isLargeText ? "" : "w-28"}
          inputMode="numeric"
        />
      </View>
      <FormTextField
        control={control}
        name="code"
        label={t("form.code")}
        placeholder={t("form.codePlaceholder")}
        hint={t("form.codeHint")}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={() => submitForm(false)}
      />
      {onCancel && !isRunning && <Button variant="text" label={t("common:cancel")} onPress={onCancel} />}
      <PairingScanSheet isOpen={isScanning} onAddress={fillAddress} onClose={() => setIsScanning(false)} />
      {leaveDialog}
    </Screen>
  );
}
