* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 -apple-system,
    "Segoe UI",
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: inherit;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.muted {
  color: var(--textMuted);
  font-size: 0.875rem;
}
.error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
}
.icon {
  flex: none;
  width: 1.3em;
  height: 1.3em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.tone-neutral {
  --strong: var(--textMuted);
  --muted: var(--surfaceMuted);
}
.tone-accent {
  --strong: var(--accent);
  --muted: var(--accentMuted);
}
.tone-danger {
  --strong: var(--danger);
  --muted: var(--dangerMuted);
}
.tone-presoak {
  --strong: var(--stagePresoak);
  --muted: var(--stagePresoakMuted);
}
.tone-stack {
  --strong: var(--stageStack);
  --muted: var(--stageStackMuted);
}
.tone-blackout {
  --strong: var(--stageBlackout);
  --muted: var(--stageBlackoutMuted);
}
.tone-light {
  --strong: var(--stageLight);
  --muted: var(--stageLightMuted);
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 32px;
  padding: 12px 28px;
  border-radius: 0 0 24px 24px;
  background: var(--tabBar);
  color: var(--onTabBar);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--onHero);
  font-size: 1.125rem;
  font-weight: 700;
}
.brand img {
  width: 32px;
}
.top-bar nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.top-bar a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  outline-color: var(--tabActive);
  font-weight: 500;
  text-decoration: none;
}
.top-bar a:hover {
  color: var(--onHero);
}
.top-bar a[aria-current="page"] {
  background: var(--tabActive);
  color: var(--tabBar);
  font-weight: 600;
}

main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1120px;
  margin: auto;
  padding: 28px 28px 56px;
}
main.narrow {
  max-width: 700px;
}
main.wide {
  max-width: 1720px;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
}
.titles {
  flex: 1 1 200px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
.actions:not(:has(*)) {
  display: none;
}
.grow {
  flex: 1;
}
.columns {
  display: grid;
  grid-template-columns: 3fr 2fr;
  align-items: start;
  gap: 20px;
}
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px color-mix(in srgb, var(--scrim) 5%, transparent);
}
@media (max-width: 900px) {
  .columns {
    grid-template-columns: 1fr;
  }
  main {
    padding-inline: 20px;
  }
}
