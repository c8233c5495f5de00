// Every page works without this script, except for the Print button.
const POLL_INTERVAL_MS = 2000;
const POSITION_KEY = "position";

function warnBeforeLeavingEditedForm() {
  const form = document.querySelector("form[data-edited]");
  if (!form) return;
  form.querySelector('[aria-invalid="true"]')?.focus();
  form.addEventListener("input", () => (form.dataset.edited = "true"));
  form.addEventListener("submit", () => (form.dataset.edited = "false"));
  window.addEventListener("beforeunload", (event) => {
    if (form.dataset.edited === "true") event.preventDefault();
  });
}

/** A check loads the page again, which would lose the scroll position and the focus. */
function keepPositionAcrossChecks() {
  const position = JSON.parse(sessionStorage.getItem(POSITION_KEY));
  sessionStorage.removeItem(POSITION_KEY);
  const checkboxes = [...document.querySelectorAll("[data-event-id]")];
  const checkbox = checkboxes.find(({ dataset }) => dataset.eventId === position?.eventId);
  if (checkbox) {
    window.scrollTo(0, position.scrollY);
    checkbox.focus({ preventScroll: true });
  }
  document.addEventListener("submit", ({ submitter }) => {
    const eventId = submitter?.dataset.eventId;
    if (eventId) sessionStorage.setItem(POSITION_KEY, JSON.stringify({ eventId, scrollY: window.scrollY }));
  });
}

async function reloadWhenOutdated() {
  if (document.hidden) return;
  const revision = await fetch("/revision").then(
    (response) => response.text(),
    () => undefined,
  );
  document.getElementById("offline").hidden = revision !== undefined;
  const isBusy = document.querySelector("input:focus, :popover-open") !== null;
  if (revision !== undefined && revision !== document.body.dataset.revision && !isBusy)
    window.location.reload();
}

/** A notice describes the last action, so a reload must not repeat it. */
function removeNoticeFromUrl() {
  const url = new URL(window.location.href);
  if (!url.searchParams.has("notice")) return;
  url.searchParams.delete("notice");
  window.history.replaceState(null, "", url);
}

warnBeforeLeavingEditedForm();
keepPositionAcrossChecks();
removeNoticeFromUrl();
document.getElementById("print")?.addEventListener("click", () => window.print());
if (document.body.dataset.revision) {
  const timer = setInterval(reloadWhenOutdated, POLL_INTERVAL_MS);
  // A reload would cancel the navigation that a submit has started.
  document.addEventListener("submit", () => clearInterval(timer));
}
