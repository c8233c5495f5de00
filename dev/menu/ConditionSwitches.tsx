import type { ReactElement } from "react";

import { Card } from "@/components/common/Card";
import { Section } from "@/components/common/Section";
import { SwitchRow } from "@/components/common/SwitchRow";
import type { FakeServices } from "@/dev/fakes/createFakeServices";

interface Condition {
  title: string;
  isActive: (services: FakeServices) => boolean;
  setActive: (services: FakeServices, isActive: boolean) => void;
}

const CONDITIONS: Condition[] = [
  {
    title: "Deny notifications",
    isActive: ({ notifier: { permissionState } }) =>
      !permissionState.isGranted && !permissionState.canAskAgain,
    setActive: ({ notifier, lifecycle }, isActive) => {
      notifier.permissionState = { isGranted: !isActive, canAskAgain: !isActive };
      // On a phone the permission changes in the system settings, after which the app returns.
      lifecycle.emitForeground();
    },
  },
  {
    title: "Go offline",
    isActive: ({ network }) => !network.isOnline,
    setActive: ({ network }, isActive) => (network.isOnline = !isActive),
  },
  {
    title: "Leave Wi-Fi",
    isActive: ({ network }) => !network.isOnWifi,
    setActive: ({ network }, isActive) => (network.isOnWifi = !isActive),
  },
  {
    title: "Fail storage writes",
    isActive: ({ storage }) => storage.failWrites,
    setActive: ({ storage }, isActive) => (storage.failWrites = isActive),
  },
  {
    title: "Remove the mail account",
    isActive: ({ mailer }) => !mailer.hasMailAccount,
    setActive: ({ mailer }, isActive) => (mailer.hasMailAccount = !isActive),
  },
];

interface ConditionSwitchesProps {
  services: FakeServices;
  onChange: () => void;
}

export function ConditionSwitches({ services, onChange }: ConditionSwitchesProps): ReactElement {
  return (
    <Section title="Conditions">
      <Card padding="rows">
        {CONDITIONS.map((condition) => (
          <SwitchRow
            key={condition.title}
            title={condition.title}
            isChecked={condition.isActive(services)}
            onChange={(isActive) => {
              condition.setActive(services, isActive);
              onChange();
            }}
          />
        ))}
      </Card>
    </Section>
  );
}
