import { toLocalDate } from "@/domain/dates/localDate";
import { formatErrorLog } from "@/domain/errors/errorLog";
import { redactTexts } from "@/domain/errors/redaction";
import { i18n } from "@/i18n/i18n";
import type { TextFile } from "@/services/AppServices";
import { logError } from "@/store/errors/logError";
import type { AppThunk } from "@/store/storeTypes";

function createErrorLogFile(): AppThunk<Promise<TextFile>> {
  return async (_dispatch, getState, { clock, config, syncTokenStore }) => {
    // `logError` recognizes a token only by its form. A failing secure store must not block its own report.
    const token = await syncTokenStore.readToken().catch(() => null);
    const now = clock.getNow();
    const text = formatErrorLog(getState().errorLog, config.appVersion, now);
    return {
      name: `traylight-error-log-${toLocalDate(now)}.txt`,
      mimeType: "text/plain",
      text: redactTexts(text, token === null ? [] : [token]),
    };
  };
}

/** Opens the mail composer with the log attached, or the share sheet when the composer cannot open. */
export function exportErrorLog(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { config, files, mailer }) => {
    const attachment = await dispatch(createErrorLogFile());
    try {
      if (await mailer.isAvailable()) {
        await mailer.composeMail({
          recipients: config.supportEmail === null ? [] : [config.supportEmail],
          subject: i18n.t("errors:export.subject", { version: config.appVersion }),
          body: i18n.t("errors:export.body"),
          attachment,
        });
        return;
      }
    } catch (error) {
      dispatch(logError(error, "Opening the mail composer", "warn"));
    }
    await files.shareFile(attachment);
  };
}
