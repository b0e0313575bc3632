html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

#root {
  display: flex;
  flex-direction: column;
  background: var(--page);
}

/* Android's system font. React Navigation sets the browser's as an inline style. */
:is([dir='auto'], input, textarea):not([style*='Ionicons']) {
  font-family: Roboto, sans-serif !important;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* StatusBar does nothing in a browser, so the bars invert what is behind them. */
.system-bar {
  position: fixed;
  z-index: 100000;
  color: white;
  pointer-events: none;
  mix-blend-mode: difference;
}

body:has([data-torch]:not([aria-hidden='true'] *)) .system-bar {
  mix-blend-mode: normal;
}

.status-bar {
  inset: 0 26px auto;
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 13px;
  font-weight: 500;

  &::before {
    content: attr(data-time);
    flex: 1;
  }
}

.home-bar {
  inset: auto 35% 7px;
  height: 4px;
  border-radius: 2px;
  background: #ccc;
}

.notification {
  position: fixed;
  z-index: 100000;
  inset: 38px 10px auto;
  display: flex;
  border-radius: 22px;
  background: var(--card);
  box-shadow: 0 8px 30px rgb(15 23 42 / 0.3);
  transition: translate 0.25s ease-out;

  @starting-style {
    translate: 0 -120px;
  }

  button {
    padding: 14px 16px;
    border: 0;
    background: none;
    color: var(--soft-text);
    font: 14px Roboto;
    cursor: pointer;
  }
}

.notification-content {
  display: grid;
  flex: 1;
  grid-template-columns: 40px 1fr;
  gap: 2px 12px;
  text-align: left;

  img {
    grid-row: span 2;
    width: 40px;
    border-radius: 50%;
  }

  strong {
    color: var(--text);
    font-size: 16px;
  }
}
