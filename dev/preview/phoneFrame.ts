import { useSyncExternalStore } from "react";

const WIDE_WINDOW_QUERY = "(min-width: 860px)";

// The body itself is the phone, and its transform confines modals, which have `position: fixed`, to it.
const FRAME_STYLES = `@media ${WIDE_WINDOW_QUERY} {
  html { background: #e4e8e6; overflow: hidden; }
  html body {
    position: absolute; left: calc(50% - 405px); top: 50%; transform: translateY(-50%);
    width: 390px; height: min(844px, 100% - 40px); overflow: visible;
  }
  body::after {
    content: ""; position: absolute; inset: -10px; z-index: 100000; pointer-events: none;
    border: 10px solid #17171c; border-radius: 32px; box-shadow: 0 16px 48px #0003;
  }
}`;

let wideWindowQuery: MediaQueryList | null = null;

/** In a wide browser window, shrinks the page to phone size. Call it before the first render. */
export function installPhoneFrame(): void {
  wideWindowQuery = matchMedia(WIDE_WINDOW_QUERY);
  document.head.append(Object.assign(document.createElement("style"), { textContent: FRAME_STYLES }));
  // react-native-web's useWindowDimensions reads these two properties.
  Object.defineProperties(visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
  });
  visualViewport?.dispatchEvent(new Event("resize"));
}

function subscribeToWindowWidth(listener: () => void): () => void {
  wideWindowQuery?.addEventListener("change", listener);
  return () => wideWindowQuery?.removeEventListener("change", listener);
}

export function useIsFramed(): boolean {
  return useSyncExternalStore(subscribeToWindowWidth, () => wideWindowQuery?.matches ?? false);
}
