@import './ui/base.css';
@import './ui/components.css';
@import './controls/controls.css';
@import './desk/desk.css';
@import './desk/records.css';

*,
::before {
  box-sizing: border-box;
}

body {
  background: #dde4ec;
  font-size: 14px;
  line-height: 1.35;
}

h1,
h2,
h3,
p,
ol,
ul,
fieldset {
  margin: 0;
  padding: 0;
  border: 0;
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.page {
  display: grid;
  grid-template-columns: 324px auto minmax(380px, 680px);
  grid-template-rows: minmax(0, 1fr);
  justify-content: center;
  gap: 20px;
  height: max(100dvh, 620px);
  padding: 16px;
}

.panel {
  display: flex;
  flex-direction: column;
  overflow: hidden auto;
  border: 1px solid var(--strong-border);
  border-radius: 18px;
  background: var(--card);
  scrollbar-width: thin;
}

.phone {
  box-sizing: content-box;
  width: 360px;
  height: clamp(568px, 100dvh - 50px, 780px);
  padding: 9px;
  border-radius: 38px;
  background: var(--text);
  box-shadow: 0 12px 32px rgb(15 23 42 / 0.22);

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    background: var(--page);
    /* Without a mask, headless Chromium leaves part of the bottom corners square. */
    mask: linear-gradient(black 0 0);
    border-radius: 29px;
  }
}

@media (width < 1160px) {
  .page {
    grid-template-columns: minmax(300px, 480px) auto;
    grid-template-rows: none;
    height: auto;
  }

  .desk {
    grid-column: 1 / -1;
  }
}

@media (width < 740px) {
  .page {
    grid-template-columns: minmax(0, 480px);
    padding-inline: 6px;
  }

  .phone {
    order: -1;
    justify-self: center;
    max-width: calc(100% - 18px);
  }
}
