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

/* Android's system font. Icons keep theirs, which is an inline style. */
body :is(#root, div) :is([dir='auto'], input, textarea) {
  font-family: Roboto, sans-serif;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* StatusBar does nothing in a browser, so the bars take black or white from what is behind them. */
.system-bar {
  position: fixed;
  z-index: 100000;
  width: 100%;
  pointer-events: none;
  backdrop-filter: grayscale(1) brightness(0.8) invert(1) contrast(100);
}

.status-bar {
  top: 0;
  clip-path: url('#status-bar-shape');
}

.home-bar {
  bottom: 0;
  clip-path: url('#home-bar-shape');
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
