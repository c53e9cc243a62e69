@media (width < 52rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
/* On a phone each row of a table becomes a list of labelled lines. */
@media (width < 40rem) {
  header form span,
  thead {
    display: none;
  }
  tr {
    display: block;
    padding-block: 12px;
  }
  tr:first-child {
    padding-top: 0;
  }
  tr + tr {
    border-top: 1px solid var(--line);
  }
  td {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 2px 0;
    border: 0;
  }
  td:not(:first-child) {
    text-align: end;
  }
  td:not(:first-child)::before {
    flex: none;
    color: var(--muted);
    content: attr(data-label);
  }
}
