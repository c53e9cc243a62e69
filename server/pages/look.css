:root {
  --navy: #2c3d5b;
  --navy-row: #41547a;
  --ground: #f8fafc;
  --text: #1e2b4f;
  --muted: #5a6478;
  --line: #e3e8f0;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    0.9375rem/1.6 system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
a {
  color: inherit;
  text-underline-offset: 3px;
}
h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.3;
}
h2 {
  margin: 0 0 8px;
  font-size: 1.0625rem;
}
p {
  margin: 0 0 12px;
}
body > header {
  display: grid;
  gap: 8px;
  padding: 12px 0 16px;
  border-radius: 0 0 35px 35px;
  background: var(--navy);
  color: #ffffff;
}
body > header > *,
main {
  width: min(100%, var(--column, 68rem));
  margin: auto;
  padding: 0 16px;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding-block: 24px 48px;
}
.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  min-height: 44px;
}
.brand {
  font-weight: 700;
  letter-spacing: 0.1em;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
header a {
  padding: 10px 16px;
  border-radius: 22px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
header a:hover,
header a:active {
  background: var(--navy-row);
}
header a[aria-current] {
  background: #ffffff;
  color: var(--navy);
}
.card {
  padding: 20px;
  border-radius: 20px;
  background: #ffffff;
  box-shadow: 0 1px 4px #1e2b4f1f;
}
.card > :last-child {
  margin-bottom: 0;
}
.card > * + h2 {
  margin-top: 24px;
}
dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 4px 16px;
  margin: 0 0 12px;
}
dt,
.muted {
  color: var(--muted);
}
dd {
  margin: 0;
}
@media (width < 40rem) {
  nav {
    gap: 0;
  }
  nav a {
    padding: 11px 10px;
    font-size: 0.875rem;
  }
}
