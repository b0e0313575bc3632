.desk {
  > header {
    padding: 11px 16px 4px;
  }

  h2 {
    font-size: 18px;
    font-weight: 800;
  }
}

[role='tablist'] {
  display: flex;
  flex: none;
  overflow-x: auto;
  padding: 0 6px;
  border-bottom: 1px solid var(--border);
}

[role='tab'] {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 10px;
  border: 0;
  background: none;
  color: var(--soft-text);
  font-weight: 700;
  outline-offset: -2px;

  &[aria-selected='true'] {
    box-shadow: inset 0 -3px var(--brand);
    color: var(--brand);
  }
}

.badge {
  min-width: 18px;
  padding: 0 5px;
  border-radius: 9px;
  background: var(--bad);
  color: white;
  font-size: 11px;
  line-height: 18px;
}

[role='tabpanel'] {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  overflow-y: auto;
  padding: 16px;
  background: var(--page);
  scrollbar-width: thin;
}

.empty {
  display: grid;
  gap: 10px;
  max-width: 280px;
  margin: 56px auto;
  color: var(--soft-text);
  text-align: center;

  .icon {
    font-size: 28px;
  }
}

.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;

  label {
    display: grid;
    flex: 1 1 120px;
    gap: 3px;
    font-size: 13px;
    font-weight: 700;
  }

  .narrow {
    flex: 0 0 64px;
  }

  .wide {
    flex-basis: 100%;
  }

  :is(input, select, textarea) {
    width: 100%;
    min-height: 36px;
    padding: 7px 10px;
    border: 1px solid var(--strong-border);
    border-radius: 10px;
    background: var(--card);
    font-size: 14px;
    font-weight: 400;
    resize: vertical;
  }
}
