:root {
  color-scheme: light dark;
  --screen-width: 390px;
  --screen-height: 844px;
  --muted: light-dark(#5b5b64, #a8a8b2);
  --line: light-dark(#c9c9cf, #47474e);
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  margin: 28px;
  background: light-dark(#e4e4e8, #1e1e22);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#phone {
  position: relative;
  flex: none;
  width: var(--screen-width);
  height: var(--screen-height);
  overflow: clip;
  border-radius: var(--inset-bottom, 34px);
  background: Canvas;
  box-shadow:
    0 0 0 10px #000,
    0 0 0 12px #55555c;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar {
  position: absolute;
  inset: 0 28px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  font-weight: 600;
  pointer-events: none;
}

.home-bar {
  position: absolute;
  inset: auto 33% calc(var(--inset-bottom) - 26px);
  height: 5px;
  border-radius: 3px;
  background: CanvasText;
  pointer-events: none;
}

.cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: Canvas;
  color: var(--muted);
  font-size: 18px;
}

#controls {
  flex: 0 1 640px;
  columns: 300px;
  column-gap: 12px;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  background: light-dark(#fff, #2a2a2f);
  break-inside: avoid;
}

h2,
p,
ul {
  margin: 0;
  padding: 0;
  font-size: inherit;
  list-style: none;
  overflow-wrap: anywhere;
}

p {
  color: var(--muted);
}

label,
.row {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

button,
select,
input:not([type='checkbox']) {
  box-sizing: border-box;
  height: 32px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  font: inherit;
}

select,
input:not([type='checkbox']) {
  width: 160px;
}

input[type='number'] {
  width: 80px;
}

div.row > button {
  flex: 1;
}

output {
  font-size: 28px;
  font-weight: 700;
  letter-spacing: 0.1em;
  user-select: all;
}
