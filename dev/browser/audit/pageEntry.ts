// Runs in the page.
import { findControlFaults } from "@/dev/browser/audit/controlFaults";
import { markCoveredScreens } from "@/dev/browser/audit/elements";
import { findTextFaults, recordFontSizes } from "@/dev/browser/audit/textFaults";

const auditFunctions = { recordFontSizes, findTextFaults, findControlFaults, markCoveredScreens };

declare global {
  var pageAudit: typeof auditFunctions;
}

globalThis.pageAudit = auditFunctions;
