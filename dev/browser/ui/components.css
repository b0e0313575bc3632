button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

a {
  color: var(--brand);
}

.caption {
  color: var(--soft-text);
  font-size: 13px;
  font-weight: 400;
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--strong-border);
  border-radius: 10px;
  background: var(--card);
  color: var(--brand);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;

  &.primary {
    border-color: var(--brand);
    background: var(--brand);
    color: white;
  }

  &:hover {
    filter: brightness(0.95);
  }

  &:disabled {
    opacity: 0.6;
  }
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

.notice {
  padding: 8px 12px;
  border-radius: 10px;
  font-weight: 500;
}

[data-tone='neutral'] {
  background: #f1f5f9;
  color: var(--soft-text);
}

[data-tone='brand'] {
  background: var(--brand-tint);
  color: var(--brand);
}

[data-tone='good'] {
  background: var(--good-tint);
  color: var(--good);
}

[data-tone='warning'] {
  background: var(--warning-tint);
  color: var(--warning);
}

[data-tone='bad'] {
  background: var(--bad-tint);
  color: var(--bad);
}
