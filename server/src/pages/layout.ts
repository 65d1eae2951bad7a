import { html } from 'hono/html';

/** The `html` tag escapes every value put into it, except other markup. */
export type Markup = ReturnType<typeof html>;

// The colours are those of app/global.css.
const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f5f5f5;
    --surface: #ffffff;
    --well: #efeff0;
    --foreground: #18181b;
    --muted: #62626b;
    --accent: #0a6fdb;
    --accent-ink: #075cb8;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #060607;
      --surface: #18181b;
      --well: #27272a;
      --foreground: #fcfcfc;
      --muted: #9f9fa9;
      --accent-ink: #4aa5ff;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body,
  main,
  section {
    display: grid;
    gap: 12px;
  }
  body {
    align-content: center;
    max-width: 27rem;
    min-height: 100svh;
    margin: auto;
    padding: 24px 16px;
    background: var(--background);
    color: var(--foreground);
    font:
      1rem/1.45 system-ui,
      sans-serif;
    text-align: center;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 10px;
    margin-bottom: 12px;
    font-size: 24px;
    font-weight: 700;
  }
  svg,
  .accent {
    color: var(--accent-ink);
    font-weight: 600;
  }
  section {
    padding: 24px 20px;
    border-radius: 24px;
    background: var(--surface);
    overflow: hidden;
  }
  h1 {
    font-size: 1.875rem;
    line-height: 1.15;
    letter-spacing: -0.02em;
  }
  h2 {
    font-size: 1.125rem;
  }
  p {
    color: var(--muted);
  }
  .description {
    white-space: pre-line;
  }
  code {
    padding: 14px 8px;
    border: 2px dashed var(--accent-ink);
    border-radius: 16px;
    font:
      700 1.75rem ui-monospace,
      monospace;
    letter-spacing: 0.1em;
    -webkit-user-select: all;
    user-select: all;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  a {
    flex: 1 1 8.5rem;
    padding: 13px 12px;
    border-radius: 99px;
    background: var(--well);
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }
  a:active {
    opacity: 0.8;
  }
  a.primary {
    margin-top: 8px;
    padding: 16px;
    background: var(--accent);
    color: #ffffff;
  }
</style>`;

const MARK = html`<svg width="38" height="28" viewBox="4 16 95 70" aria-hidden="true">
  <path
    d="M13 36 31 76 49 44 67 76 79 50"
    fill="none"
    stroke="currentColor"
    stroke-width="14"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
  <circle cx="89" cy="27" r="9.5" fill="currentColor" />
</svg>`;

/** Messengers show the title and the summary as the link's preview. */
export function wholePage(title: string, summary: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta property="og:site_name" content="Wayfellow" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${summary}" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>${MARK} Wayfellow</header>
        <main>${content}</main>
      </body>
    </html>`;
}
