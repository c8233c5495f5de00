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

/* On paper each day is a row, so that a page break never separates jobs from their date. */
@page {
  margin: 10mm;
}
@media print {
  html {
    font-size: 12.5px;
  }
  .top-bar,
  .heading .actions,
  .banner {
    display: none;
  }
  main,
  main.wide,
  .week {
    display: block;
    max-width: none;
    padding: 0;
  }
  .heading {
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
  .day,
  .day[aria-current="date"],
  .overdue .week {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(160px, 1fr));
    gap: 2px 10px;
    min-height: 0;
    padding: 0 0 8px;
    border: 0;
    border-radius: 0;
    break-inside: avoid;
  }
  .day h2,
  .day[aria-current="date"] h2,
  .overdue h2 {
    grid-column: 1 / -1;
    justify-content: start;
    gap: 6px;
    margin: 0;
    padding: 4px 0 2px;
    border-top: 1px solid var(--text);
    border-radius: 0;
    background: none;
    color: var(--text);
    font-size: 1.125rem;
  }
  .job,
  .packing,
  .no-jobs {
    padding: 2px 0;
    border: 0;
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
