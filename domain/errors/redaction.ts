const PLACEHOLDER = "[redacted]";

/** A shorter text also occurs in ordinary words. */
const MIN_PRIVATE_TEXT_LENGTH = 3;

const PRIVATE_FIELD_PATTERN = /\b(\w*token|notes)(\\?"?\s*[:=]\s*)(?:"(?:[^"\\]|\\.)*"?|[^\s,&]+)/gi;
const BEARER_PATTERN = /\bBearer\s+\S+/gi;
/** Only a run with a digit counts as a token, so that long identifiers remain. */
const TOKEN_PATTERN = /[\w+=-]{20,}/g;
/** Parsers quote fragments of their input, which a search for whole notes would miss. */
const QUOTATION_PATTERN = /"(?:[^"\\]|\\.)*"?|\B'[^'\n]*'\B/g;
const QUOTED_IDENTIFIER_PATTERN = /^["'][\w.$]*["']$/;

/** Replaces each line of `privateTexts`, longest first so that no text is left partly replaced. */
export function redactTexts(text: string, privateTexts: readonly string[]): string {
  return privateTexts
    .flatMap((privateText) => privateText.split("\n"))
    .map((line) => line.trim())
    .filter((line) => line.length >= MIN_PRIVATE_TEXT_LENGTH && text.includes(line))
    .sort((first, second) => second.length - first.length)
    .reduce((redacted, line) => redacted.replaceAll(line, PLACEHOLDER), text);
}

/** Also removes what has the form of a token or of quoted prose, such as a note that is not saved yet. */
export function redactMessage(message: string, privateTexts: readonly string[]): string {
  return redactTexts(message, privateTexts)
    .replace(PRIVATE_FIELD_PATTERN, `$1$2${PLACEHOLDER}`)
    .replace(BEARER_PATTERN, `Bearer ${PLACEHOLDER}`)
    .replace(TOKEN_PATTERN, (run) => (/\d/.test(run) ? PLACEHOLDER : run))
    .replace(QUOTATION_PATTERN, (quotation) =>
      QUOTED_IDENTIFIER_PATTERN.test(quotation) ? quotation : PLACEHOLDER,
    );
}
