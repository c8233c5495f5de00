.seedlings {
  flex: none;
  width: 52px;
  color: var(--accent);
}
.seedlings .tray {
  fill: var(--textMuted);
}
.identity {
  display: flex;
  align-items: center;
  gap: 14px;
}
.identity.large .seedlings {
  width: 88px;
}

.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 460px;
  margin: 48px auto;
  text-align: center;
}
.card .empty {
  margin-block: 20px;
}
.empty .seedlings {
  width: 128px;
  margin-bottom: 12px;
}
.empty .actions {
  justify-content: center;
  margin-top: 12px;
}

.card.table {
  padding: 0;
  overflow-x: auto;
}
table {
  border-collapse: collapse;
}
th,
td {
  padding: 10px 20px;
  text-align: left;
}
th {
  color: var(--textMuted);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
td {
  overflow-wrap: normal;
}
td:first-child {
  min-width: 240px;
  overflow-wrap: anywhere;
}
tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}
tbody tr:hover {
  background: var(--surfaceMuted);
}
.row-link {
  font-weight: 600;
  text-decoration: none;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: "";
}
.external-link {
  position: relative;
  color: var(--accent);
}
.disclosure {
  max-width: 300px;
}
.pager {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

.rows > li {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 10px 0;
}
.rows > li + li {
  border-top: 1px solid var(--border);
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 10px;
}
.facts div {
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surfaceMuted);
}
.facts dd {
  font-size: 1.0625rem;
  font-weight: 600;
}
.notes {
  white-space: pre-wrap;
}

.pairing {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 24px;
}
.qr-code {
  width: 220px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.instructions {
  display: grid;
  flex: 1 1 300px;
  gap: 18px;
  counter-reset: step;
}
.instructions li {
  position: relative;
  display: grid;
  gap: 6px;
  padding: 3px 0 0 40px;
  counter-increment: step;
}
.instructions li::before {
  position: absolute;
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--accentMuted);
  color: var(--accent);
  font-weight: 700;
  content: counter(step);
}
.pairing-code {
  padding: 6px 14px 6px 18px;
  border-radius: 16px;
  background: var(--accentMuted);
  color: var(--accent);
  font-size: 1.875rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.14em;
}

.banner.replaced {
  flex-wrap: wrap;
  padding: 14px 16px;
}
.replaced > .icon {
  align-self: start;
}
.replaced > .grow {
  flex-basis: 240px;
}
.replaced > .grow > :is(p, ul) {
  margin-top: 4px;
  color: var(--text);
  font-weight: 400;
}
