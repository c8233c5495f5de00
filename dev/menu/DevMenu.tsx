import { useEffect, useReducer, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { Section } from "@/components/common/Section";
import { ConditionSwitches } from "@/dev/menu/ConditionSwitches";
import { formatDateTime } from "@/dev/menu/formatDateTime";
import { NotificationList } from "@/dev/menu/NotificationList";
import { OutputList } from "@/dev/menu/OutputList";
import type { Session } from "@/dev/preview/createSession";
import { restartSession } from "@/dev/preview/currentSession";
import { SCENARIO_NAMES } from "@/dev/scenarios/writeScenario";

const HOUR_MS = 3_600_000;
const CLOCK_STEPS_MS = { "+1 hour": HOUR_MS, "+1 day": 24 * HOUR_MS, "+1 week": 7 * 24 * HOUR_MS };

interface DevMenuProps {
  session: Session;
  /** Omitted when the menu is always visible. */
  onClose?: () => void;
}

export function DevMenu({ session: { services, options }, onClose }: DevMenuProps): ReactElement {
  // The fakes are mutable, so each change to them renders the menu again.
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => services.subscribe(rerender), [services]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: initialWindowMetrics?.insets.top }}>
      <View className="flex-row items-center justify-between px-5 pb-1 pt-4">
        <AppText variant="title" isHeading>
          Dev menu
        </AppText>
        {onClose && <Button variant="text" label="Close" onPress={onClose} />}
      </View>
      <ScrollView contentContainerClassName="gap-2 px-5 pb-10">
        <Section title="Replace all data with a sample">
          <ChipRow label="Sample data">
            {SCENARIO_NAMES.map((scenario) => (
              <Chip
                key={scenario}
                label={scenario}
                onPress={() => void restartSession({ scenario, now: options.now })}
              />
            ))}
          </ChipRow>
        </Section>
        <Section title={`Clock: ${formatDateTime(services.clock.getNow())}`}>
          <ChipRow label="Advance the clock">
            {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
              <Chip key={label} label={label} onPress={() => services.clock.advance(durationMs)} />
            ))}
          </ChipRow>
        </Section>
        <ConditionSwitches services={services} onChange={rerender} />
        <OutputList services={services} />
        <NotificationList notifier={services.notifier} onRespond={onClose} />
      </ScrollView>
    </View>
  );
}
