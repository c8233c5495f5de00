.week {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 10px;
}
.overdue h2 {
  margin-bottom: 10px;
  color: var(--danger);
}
.day {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-height: 240px;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.day h2 {
  display: flex;
  justify-content: space-between;
  padding: 8px 10px;
  border-radius: 11px;
  font-size: 0.9375rem;
}
.day h2 span {
  font-weight: 400;
}
.day[aria-current="date"] {
  border-color: var(--accent);
}
.day[aria-current="date"] h2 {
  background: var(--accent);
  color: var(--onAccent);
}
.no-jobs {
  padding: 0 10px;
}
.job,
.packing {
  padding: 10px 10px 4px;
  border-radius: 11px;
  font-size: 0.8125rem;
  break-inside: avoid;
}
.job {
  background: var(--muted);
}
.job-title {
  display: flex;
  gap: 6px;
  color: var(--strong);
  font-weight: 600;
}
.job .tag {
  margin-top: 4px;
  padding: 2px 8px 2px 4px;
  font-size: 0.9em;
}
.job li {
  display: flex;
  align-items: center;
  margin-left: -7px;
}
.job li a {
  text-decoration: none;
}
.job li a:hover {
  text-decoration: underline;
}
.job .checkbox {
  width: 32px;
  height: 32px;
}
.packing {
  padding-bottom: 10px;
  border: 1px dashed var(--outline);
}
.packing :is(.muted, .error) {
  font-size: inherit;
}
@media screen and (pointer: coarse) {
  .job .checkbox {
    width: 44px;
    height: 44px;
  }
}
@media screen and (max-width: 1000px) {
  .week {
    grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  }
  .day {
    min-height: 0;
  }
}

@page {
  size: landscape;
  margin: 10mm;
}
@media print {
  html {
    font-size: 12px;
  }
  .top-bar,
  .heading .actions,
  .banner {
    display: none;
  }
  main,
  main.wide {
    display: block;
    max-width: none;
    padding: 0;
  }
  .heading,
  .overdue {
    margin-bottom: 8px;
  }
  .titles {
    display: flex;
    flex-direction: row-reverse;
    align-items: baseline;
    justify-content: space-between;
  }
  .titles .muted {
    font-size: 1.25rem;
  }
  .week {
    gap: 0;
  }
  .day,
  .day[aria-current="date"] {
    display: block;
    margin-left: -1px;
    padding: 0 4px;
    border-color: var(--outline);
    border-radius: 0;
  }
  .day h2,
  .day[aria-current="date"] h2 {
    padding: 4px 2px;
    background: none;
    color: var(--text);
  }
  .job,
  .packing {
    padding: 3px 2px;
    border: 0;
    border-top: 1px solid var(--border);
    border-radius: 0;
    background: none;
    line-height: 1.25;
  }
  .job ul {
    display: flex;
    flex-wrap: wrap;
    gap: 0 6px;
  }
  .job li {
    margin-left: -2px;
  }
  .job .checkbox {
    width: 17px;
    height: 17px;
  }
  .job .tag {
    margin: 0;
    padding: 0;
    background: none;
  }
  .checkbox span {
    border-width: 1px;
    border-radius: 2px;
  }
  .checkbox span:not(.checked) .icon {
    visibility: hidden;
  }
  .checkbox .checked {
    background: none;
    color: var(--text);
  }
}
