main {
  --column: 30rem;
  gap: 12px;
  padding-block: 0;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
small {
  display: block;
  font-size: 0.8125rem;
}
a:active {
  opacity: 0.7;
}
.cover {
  display: grid;
  grid-template: 256px / 100%;
  margin: 0 -16px -56px;
  overflow: hidden;
  background: var(--navy);
}
/* A poster is shown whole, clear of the card that overlaps the cover. */
.cover:has(img) {
  grid-template-rows: 340px;
  margin-bottom: -28px;
  padding-bottom: 16px;
}
.cover > *,
.thumb > * {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.thumb {
  flex: none;
  width: 64px;
  height: 64px;
  overflow: hidden;
  border-radius: 12px;
}
.thumb > img,
.logo {
  object-fit: cover;
}
.logo {
  width: 44px;
  height: 44px;
  margin-right: 10px;
  border-radius: 50%;
  vertical-align: middle;
}
.lead {
  position: relative;
}
.marks {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.marks span {
  padding: 2px 10px;
  border-radius: 22px;
  background: #e7f0ff;
  font-size: 0.75rem;
  font-weight: 600;
}
.marks .instant {
  background: #e8f5e9;
  color: #2e7d32;
}
.marks .adults {
  margin-left: auto;
  background: #ffebee;
  color: #c62828;
}
.notice {
  margin: 12px 0;
  padding: 10px 12px;
  border-radius: 12px;
  background: #fff3e0;
  color: #8a3b00;
  font-weight: 600;
}
.facts li {
  display: flex;
  gap: 10px;
  margin-top: 10px;
}
.facts svg {
  flex: none;
  width: 18px;
  height: 1.6em;
  fill: none;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.facts a {
  padding-block: 12px;
  font-weight: 600;
}
.star {
  color: #ffb800;
}
.typed {
  white-space: pre-line;
}
.steps {
  margin-bottom: 8px;
}
.steps li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  padding-block: 4px;
}
.steps li:first-child {
  font-weight: 700;
}
.dates a {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 8px;
  line-height: 1.45;
  text-decoration: none;
}
.dates strong {
  display: block;
}
.more {
  display: block;
  margin-top: 8px;
  padding: 10px;
  border-radius: 12px;
  background: #f4f6fa;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.seller {
  font-size: 0.8125rem;
}
nav {
  justify-content: center;
}
nav a {
  padding: 12px 10px;
  font-size: 0.8125rem;
}
.dock {
  container-type: inline-size;
  position: sticky;
  bottom: 0;
  margin: -12px -16px 0;
  padding: 20px 12px 16px;
  background: linear-gradient(transparent, var(--ground) 45%);
}
.capsule {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 10px 10px 22px;
  border-radius: 34px;
  background: var(--navy);
  color: #ffffff;
}
.capsule p {
  flex: 1;
  min-width: 0;
  margin: 0;
  line-height: 1.35;
}
.capsule strong {
  font-size: 1.0625rem;
}
.capsule small {
  color: #d5dcea;
  font-size: 0.75rem;
}
.action {
  max-width: 60%;
  padding: 11px 20px;
  border-radius: 24px;
  background: #ffffff;
  color: var(--navy);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
/* Narrow phones, and then large text. */
@container (width < 20rem) {
  .capsule small {
    display: none;
  }
}
@container (width < 14rem) {
  .capsule {
    display: grid;
    grid-template-columns: 100%;
    padding: 10px;
    text-align: center;
  }
  .action {
    max-width: none;
  }
}
.trouble {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-top: 25vh;
  padding-block: 32px;
  text-align: center;
}
.trouble .action {
  max-width: none;
  background: var(--navy);
  color: #ffffff;
}
summary {
  padding-block: 12px;
  font-weight: 600;
  cursor: pointer;
}
