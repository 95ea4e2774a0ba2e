export const ICON_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" fill="none" stroke-width="136">
  <rect width="1024" height="1024" rx="240" fill="#0B2A5B" />
  <path d="M340 744H572A116 116 0 0 0 688 638" stroke="#FF5A4E" />
  <circle cx="340" cy="744" r="68" fill="#FF5A4E" />
  <path d="M688 618A116 116 0 0 0 572 512H472" stroke="#FFA51F" />
  <path d="M452 512A116 116 0 0 1 452 280H684" stroke="#34D765" />
  <circle cx="684" cy="280" r="68" fill="#34D765" />
</svg>`;

export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --page: #f2f2f7; --card: #fff; --input: #f2f2f7; --separator: #dcdce1;
  --text: #000; --secondary: #636368; --blue: #0062cc; --red: #c9251c; --green: #1b7a35;
  --green-tint: #e7f8eb; --button: #0062cc; --destructive-button: #c9251c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #000; --card: #1c1c1e; --input: #2c2c2e; --separator: #38383a;
    --text: #fff; --secondary: #aaaab2; --blue: #66b0ff; --red: #ff7169; --green: #30d158;
    --green-tint: #20442b; --button: #0a6fdb;
  }
}

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--blue); outline-offset: 2px; }
body {
  max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 2rem;
  background: var(--page); color: var(--text);
  font: 1rem/1.5 -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere;
}
a { color: var(--blue); }
h1 { font-size: 1.875rem; font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: 1.0625rem; }

header { display: flex; align-items: center; gap: 0.625rem; font-size: 1.25rem; font-weight: 800; }
main { display: grid; gap: 1rem; margin: 2rem 0 1rem; }
.summary { margin: -0.5rem 0 0.5rem; color: var(--secondary); font-size: 1.0625rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; font-size: 0.9375rem; }
nav + nav { margin-top: 0.5rem; padding-top: 0.5rem; border-top: 1px solid var(--separator); }
nav a, .action-link { padding: 0.6875rem 0; text-decoration: none; }
nav a[aria-current='true'] { color: var(--text); font-weight: 600; }

.card { padding: 0 1rem; border-radius: 12px; background: var(--card); }
section, form { display: grid; gap: 0.5rem; padding: 1rem 0; }
section + section { border-top: 1px solid var(--separator); }
.outcome {
  padding: 1rem; border-radius: 12px; background: var(--green-tint); color: var(--green);
  font-size: 1.0625rem; font-weight: 700;
}

label { font-weight: 600; }
input, button {
  width: 100%; min-height: 3.25rem; padding: 0 0.875rem; border-radius: 12px;
  font: inherit; font-size: 1.0625rem;
}
input { border: 1px solid var(--secondary); background: var(--input); color: inherit; }
input[aria-invalid='true'] { border-color: var(--red); }
input[name='code'] { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.2em; text-align: center; }
button {
  margin-top: 0.5rem; border: 0; background: var(--button); color: #fff;
  font-weight: 700; cursor: pointer;
}
button.destructive { background: var(--destructive-button); }
button:active, a:active { opacity: 0.7; }
.error { color: var(--red); font-size: 0.9375rem; }
.error:empty { display: none; }
.warning { color: var(--secondary); font-size: 0.9375rem; }
.warning, .action-link { text-align: center; }
`;
