import { waitForApp } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";

const states: ScreenState[] = [{ name: "first-launch", scenario: "empty", open: waitForApp }];

export default states;
