button,
.button {
  display: inline-block;
  min-height: 44px;
  padding: 9px 20px;
  border: 1px solid var(--navy);
  border-radius: 12px;
  background: var(--navy);
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.quiet {
  border-color: #c5ccd9;
  background: #ffffff;
  color: var(--text);
}
.danger {
  border-color: #c62828;
  background: #c62828;
}
:is(button, .button):hover {
  filter: brightness(0.94);
}
:is(button, .button):active {
  opacity: 0.7;
}
header button {
  padding-inline: 14px;
  border: 0;
  border-radius: 22px;
  background: var(--navy-row);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.card > :is(.row, .bar, .fields, details, table) + :not(h2),
.card > form + * {
  margin-top: 12px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 16px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.narrow {
  width: min(100%, 26rem);
  margin-inline: auto;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 15rem), 1fr));
  gap: 16px;
}
.wide {
  grid-column: 1 / -1;
}
label {
  display: block;
  margin-bottom: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}
input:not([type='checkbox']),
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid #8a93a6;
  border-radius: 12px;
  background: #ffffff;
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
::file-selector-button {
  margin-right: 12px;
  border: 0;
  border-radius: 8px;
  background: #eef1f6;
  color: inherit;
  font: inherit;
}
label.row {
  min-height: 44px;
}
:is(input, select, textarea)[aria-invalid] {
  border: 2px solid #c62828;
}
.search {
  flex-wrap: nowrap;
  max-width: 30rem;
}
.search button {
  flex: none;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.problem {
  color: #c62828;
  font-weight: 600;
}
.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 22px;
  background: #eef1f6;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.good {
  background: #e8f5e9;
  color: #226126;
}
.warning {
  background: #fff1dc;
  color: #8a3b00;
}
.bad {
  background: #fdecec;
  color: #b71c1c;
}
.notice {
  padding: 12px 20px;
  border-radius: 12px;
  font-weight: 600;
}
.code {
  display: block;
  font:
    700 1.5rem/2 ui-monospace,
    monospace;
  user-select: all;
}
.figure {
  font-size: 1.5rem;
  font-weight: 700;
}
.picture {
  display: block;
  max-width: 100%;
  max-height: 96px;
  margin-bottom: 8px;
  border-radius: 12px;
}
.empty {
  padding-block: 40px;
  color: var(--muted);
  text-align: center;
}
blockquote {
  margin: 0 0 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #f1f4f9;
}
.written {
  max-height: 20rem;
  overflow: auto;
  white-space: pre-wrap;
}
details {
  padding: 0 16px;
  border: 1px solid #c5ccd9;
  border-radius: 12px;
}
details[open] {
  padding-bottom: 16px;
}
summary {
  padding: 10px 0;
  font-weight: 600;
  cursor: pointer;
}
.item + .item {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--line);
}
table {
  width: 100%;
  border-collapse: collapse;
}
th {
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: start;
}
th,
td {
  padding: 10px 8px;
}
td {
  border-top: 1px solid var(--line);
}
td a {
  display: inline-block;
  margin-block: -10px;
  padding-block: 10px;
  font-weight: 600;
}
.numbers :is(th, td):not(:first-child) {
  font-variant-numeric: tabular-nums;
  text-align: end;
}
