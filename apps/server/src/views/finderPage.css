@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/inter-400.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/inter-500.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --primary: #3a6bf3;
  --primary-pressed: #2f59d6;
  --background: #f5f7fb;
  --container: #ffffff;
  --text: #172033;
  --muted-text: #636e82;
  --divider: #dce3ef;
  --panel: #172033;
  --panel-border: #2e3b57;
  --panel-caption: #8fa9f8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --container: #172033;
    --text: #f5f7fb;
    --muted-text: #9aa3b2;
    --divider: #2e3b57;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  max-width: 30rem;
  min-height: 100svh;
  margin-inline: auto;
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 64px 24px 44px;
  border-radius: 0 0 20px 20px;
  background: repeating-radial-gradient(
    circle at 50% 100px,
    var(--panel) 0 54.5px,
    var(--panel-border) 55px 55.5px,
    var(--panel) 56px
  );
  color: #ffffff;
  text-align: center;
}

.mark {
  width: 72px;
  height: 72px;
  margin: 0 auto 32px;
}

.caption {
  color: var(--panel-caption);
  font-size: 0.75rem;
  font-weight: 500;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

h1 {
  margin-top: 4px;
  font-size: 2.125rem;
  font-weight: 500;
  line-height: 1.2;
  text-wrap: balance;
}

h2 {
  font-size: 1.375rem;
  font-weight: 500;
}

.content {
  padding: 28px 20px 0;
}

.hint,
dt {
  color: var(--muted-text);
  font-size: 0.875rem;
}

.hint,
dd {
  margin-top: 4px;
}

dl {
  margin-top: 20px;
  padding-left: 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--container);
}

dl > div {
  padding: 16px 16px 16px 0;
}

dl > div + div {
  border-top: 1px solid var(--divider);
}

dd {
  font-size: 1.125rem;
  font-weight: 500;
  white-space: pre-line;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  margin-top: 16px;
  border-radius: 8px;
  background: var(--primary);
  color: #ffffff;
  font-weight: 500;
  text-decoration: none;
  outline-offset: 2px;
}

.button:hover,
.button:active {
  background: var(--primary-pressed);
}

footer {
  padding: 32px 20px 24px;
  color: var(--muted-text);
  font-size: 0.75rem;
  text-align: center;
}

@media (min-width: 32rem) {
  header {
    margin-top: 48px;
    border-radius: 20px;
  }

  .content {
    padding-inline: 0;
  }
}
