.controls {
  > * {
    padding: 11px 16px;
  }

  > section {
    border-top: 1px solid var(--border);
  }

  h1 {
    font-size: 20px;
    font-weight: 800;
  }

  h2 {
    margin-bottom: 6px;
    color: var(--soft-text);
    font-size: 11px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  .button {
    min-height: 30px;
    font-size: 13px;
  }

  .notice {
    margin-top: 8px;
  }
}

.logins {
  display: grid;
  gap: 5px;
}

.credentials {
  display: block;
  font-size: 12px;

  code {
    font-size: 11px;
    user-select: all;
  }
}

.switch-columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;

  > div {
    border-radius: 4px;
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 27px;
  font-weight: 500;
  cursor: pointer;

  input {
    width: 34px;
    margin: 0;
    padding: 2px;
    border-radius: 10px;
    background: #8593a6;
    appearance: none;
    cursor: inherit;
  }

  input::before {
    content: '';
    display: block;
    width: 16px;
    height: 16px;
    border-radius: 50%;
    background: white;
    transition: translate 0.15s;
  }

  input:checked {
    background: var(--brand);
  }

  input:checked::before {
    translate: 14px;
  }
}

.chips {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 4px;

  &.labels {
    grid-template-columns: repeat(3, 1fr);
  }
}

.chip {
  position: relative;
  padding: 5px 4px;
  border: 1px solid var(--strong-border);
  border-radius: 8px;
  background: var(--card);
  font-size: 13px;
  font-weight: 500;
  text-align: center;
  cursor: pointer;

  &:hover {
    background: var(--brand-tint);
  }

  &:is([aria-pressed='true'], [data-selected='true']) {
    border-color: var(--brand);
    background: var(--brand);
    color: white;
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--brand);
  }

  small {
    display: block;
    font-size: 11px;
    font-weight: 400;
  }

  input {
    position: absolute;
    width: 1px;
    opacity: 0;
  }
}

.segments {
  display: flex;
  margin: 6px 0 10px;
  padding: 3px;
  border-radius: 10px;
  background: #eef2f6;

  button {
    flex: auto;
    padding: 4px 0;
    border: 0;
    border-radius: 7px;
    background: none;
    color: var(--soft-text);
    font-size: 13px;
    font-weight: 500;
  }

  [aria-pressed='true'] {
    background: var(--card);
    box-shadow: 0 1px 3px rgb(15 23 42 / 0.2);
    color: var(--brand);
  }
}
