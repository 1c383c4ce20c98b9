@font-face {
  font-family: Fredoka;
  src: url(fredoka-semibold.woff2);
  font-weight: 600;
  font-display: swap;
}

@font-face {
  font-family: Nunito;
  src: url(nunito-semibold.woff2);
  font-weight: 600;
  font-display: swap;
}

:root {
  --background: #fffbef;
  --surface: #ffffff;
  --surface-muted: #f7efd9;
  --border: #ebdfc0;
  --primary: #ffd84a;
  --primary-border: #d9a91a;
  --text: #3e2e1c;
  --text-muted: #735e3e;
  --success: #17703d;
  --success-muted: #ddf3e3;
  --warning: #9a5200;
  --warning-muted: #fff1d6;
  --danger: #b3261e;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 600 1rem/1.4 Nunito, sans-serif;
  overflow-wrap: anywhere;
}

h1,
strong,
.headline,
.code,
.button {
  font-family: Fredoka, sans-serif;
  font-weight: 600;
}

h1 {
  font-size: 1.6rem;
  line-height: 1.2;
  text-align: center;
}

.scene {
  display: flex;
  align-items: flex-end;
  justify-content: center;
  height: 190px;
  padding-bottom: 5px;
  background: url(scene.svg) center bottom / 1200px 190px;
}

main,
footer {
  display: grid;
  gap: 12px;
  max-width: 460px;
  margin: auto;
  padding: 20px 16px;
}

footer {
  padding-top: 0;
  color: var(--text-muted);
  font-size: 0.85rem;
}

footer,
.centered {
  text-align: center;
}

.card {
  padding: 4px 16px;
  border: 2px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.card > div {
  padding: 10px 0;
}

.card > div + div {
  border-top: 1px solid var(--border);
}

dt {
  color: var(--text-muted);
  font-size: 0.85rem;
}

.headline {
  font-size: 1.2rem;
}

.start::first-letter {
  text-transform: uppercase;
}

.code {
  font-size: 2rem;
  letter-spacing: 0.1em;
  user-select: all;
}

.chip {
  justify-self: center;
  padding: 4px 14px;
  border-radius: 99px;
  background: var(--surface-muted);
}

.chip.open {
  background: var(--success-muted);
  color: var(--success);
}

.chip.cancelled {
  background: var(--danger);
  color: var(--surface);
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-muted);
}

.notice strong {
  display: block;
  color: var(--warning);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding: 4px 16px;
  border: 2px solid var(--border);
  border-bottom-width: 5px;
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font-size: 1.2rem;
  text-align: center;
  text-decoration: none;
}

.button:active {
  border-bottom-width: 2px;
}

.button.primary {
  border-color: var(--primary-border);
  background: var(--primary);
}

.button.small {
  display: inline-flex;
  min-height: 44px;
  margin-top: 8px;
  font-size: 1rem;
}
