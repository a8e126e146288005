@font-face {
  font-family: Inter;
  src: url(/dev/Inter_400Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(/dev/Inter_600SemiBold.ttf);
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: dark;
  background: var(--page);
}

body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 16px;
  max-width: 1920px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px 24px;
  color: var(--text);
  font:
    13px/18px Inter,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}
header div {
  flex: 1;
}
h1 {
  font: 600 20px/24px Inter;
  letter-spacing: -0.3px;
}
h2 {
  font: 600 15px/20px Inter;
}
p,
dt {
  color: var(--muted);
}

a,
button {
  padding: 11px 14px;
  border: 0;
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
a {
  background: var(--accentTint);
  color: var(--accent);
}
:is(a, button):hover {
  filter: brightness(1.3);
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 20px;
}

section {
  display: grid;
  grid-template: auto minmax(540px, 1fr) / minmax(0, 1fr);
  flex: 1 1 340px;
  gap: 12px;
}
section header {
  padding: 0 8px;
}
.phone {
  max-width: 402px;
}
.recorder {
  max-width: 500px;
}

.step {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--brandFill);
  font-weight: 600;
}

iframe {
  width: 100%;
  height: 100%;
  border: 6px solid var(--raised);
  border-radius: 28px;
}

dl {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 24px;
  padding: 10px 20px;
  border-radius: 16px;
  background: var(--card);
}
dt {
  font-size: 12px;
}
dd {
  font-weight: 600;
  user-select: all;
}
