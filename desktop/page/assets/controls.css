button,
input,
select,
textarea {
  border: 0;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
.button,
.chip,
.round-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  border-radius: 22px;
  background: var(--surfaceMuted);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.round-button {
  flex: none;
  width: 44px;
  padding: 0;
}
.button.primary,
.chip[aria-current="true"] {
  background: var(--button);
  color: var(--onButton);
}
.button.danger {
  background: var(--dangerMuted);
  color: var(--danger);
}
:is(.button, .chip, .round-button):hover {
  box-shadow: inset 0 0 0 1px var(--outline);
}
:is(.button, .chip, .round-button, .checkbox):active {
  opacity: 0.7;
}

.checkbox {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border-radius: 50%;
  background: none;
}
.checkbox span {
  display: grid;
  place-items: center;
  width: 68%;
  height: 68%;
  border: 2px solid var(--outline);
  border-radius: 50%;
  background: var(--surface);
  color: transparent;
}
.checkbox .icon {
  width: 80%;
  height: 80%;
  stroke-width: 3;
}
.checkbox:hover span {
  border-color: var(--accent);
}
.checkbox .checked {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}

.tag,
.badge,
.banner {
  display: inline-flex;
  align-items: center;
  background: var(--muted);
  color: var(--strong);
}
.tag {
  gap: 5px;
  padding: 4px 10px;
  border-radius: 14px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.badge {
  flex: none;
  justify-content: center;
  width: 42px;
  height: 42px;
  border-radius: 50%;
}
.banner {
  display: flex;
  gap: 10px;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 16px;
  font-weight: 500;
}
.banner span {
  flex: 1;
}
.banner .button:not(.primary, .dialog *) {
  background: var(--surface);
}

.card.form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 16px;
  padding: 24px;
}
.form > * {
  grid-column: 1 / -1;
}
.form .actions {
  margin-top: 8px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field label {
  font-weight: 600;
}
.field :is(input:not([type="checkbox"]), select, textarea),
.search input {
  width: 100%;
  min-height: 50px;
  padding: 12px 18px;
  border: 2px solid var(--controlBorder);
  border-radius: 25px;
  background: var(--surfaceMuted);
}
.select {
  position: relative;
}
.select select {
  appearance: none;
  cursor: pointer;
}
.select .icon {
  position: absolute;
  top: 15px;
  right: 16px;
  rotate: 90deg;
  pointer-events: none;
}
.field textarea {
  resize: vertical;
}
.field :is(input:not([type="checkbox"]), select, textarea)[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field.inline {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 0 12px;
}
.field.inline input {
  grid-area: 1 / 1 / 3;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}
@media (min-width: 560px) {
  .field.half {
    grid-column: auto;
  }
}
.search {
  position: relative;
  flex: 1 1 280px;
}
.search .icon {
  position: absolute;
  top: 15px;
  left: 18px;
  color: var(--textMuted);
}
.search input {
  padding-left: 46px;
}
::placeholder {
  color: var(--textMuted);
}

body:has(:popover-open) {
  pointer-events: none;
}
.dialog {
  pointer-events: auto;
  width: min(440px, 90vw);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
}
.dialog::backdrop {
  background: var(--scrim);
  opacity: 0.5;
}
.dialog p {
  margin: 8px 0 20px;
}
.dialog .actions {
  justify-content: end;
}

progress {
  display: block;
  width: 120px;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--accentMuted);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--accentMuted);
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
