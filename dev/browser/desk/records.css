.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  overflow-wrap: anywhere;

  h3 {
    font-size: 15px;
  }

  footer {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }

  footer:empty {
    display: none;
  }

  summary {
    color: var(--soft-text);
    font-weight: 500;
    cursor: pointer;
  }

  progress {
    float: right;
    width: 45%;
    height: 6px;
    margin-top: 7px;
    overflow: hidden;
    border: 0;
    border-radius: 3px;
    background: var(--border);
  }

  progress::-webkit-progress-bar {
    background: none;
  }

  progress::-webkit-progress-value {
    background: var(--brand);
  }
}

.icon-circle,
.stop-number {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  aspect-ratio: 1;
  border-radius: 50%;
  font-size: 16px;
}

.user-text {
  white-space: pre-wrap;
}

.detail {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--soft-text);
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 5px;

  &:has(> :nth-child(5)) {
    grid-template-columns: repeat(6, minmax(0, 1fr));
  }
}

.photo {
  position: relative;
  overflow: hidden;
  aspect-ratio: 3 / 4;
  border-radius: 8px;
  background: var(--page);
  font-size: 11px;
  font-weight: 500;
  text-align: center;
  white-space: nowrap;

  img {
    display: block;
    width: 100%;
    height: 100%;
    background: var(--text);
    object-fit: contain;
  }

  img + span {
    position: absolute;
    inset: 0 0 auto;
    padding: 1px 0;
    background: rgb(15 23 42 / 0.65);
    color: white;
  }

  &.placeholder {
    display: grid;
    place-content: center;
    gap: 4px;
    border: 1px dashed var(--strong-border);
    color: var(--soft-text);
  }

  .icon {
    font-size: 16px;
  }
}

.stop {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

.stop-number {
  width: 26px;
  font-size: 13px;
  font-weight: 700;
}

.proofs {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-top: 6px;

  .photo {
    width: 54px;
  }

  .pill {
    white-space: normal;
  }
}

.signature {
  width: 120px;
  height: 72px;
  border: 1px solid var(--border);
  border-radius: 8px;
  object-fit: contain;
}
