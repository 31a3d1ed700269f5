.panel {
  .field {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 32px;
    white-space: nowrap;
  }

  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;

    button {
      flex: 1;
    }

    .primary {
      flex-basis: 100%;
      border-color: var(--primary);
      background: var(--primary);
      color: #fff;
    }
  }

  a,
  button,
  select,
  input[type='text'] {
    box-sizing: border-box;
    height: 34px;
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--surface);
    color: var(--text);
    font: inherit;
  }

  a,
  button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    padding: 0 10px;
    font-weight: 550;
    text-decoration: none;
    white-space: nowrap;
    cursor: pointer;

    &:hover {
      border-color: var(--primary);
    }

    &:active {
      opacity: 0.75;
    }
  }

  select,
  input {
    width: 62%;
    min-width: 0;
    margin: 0;
    accent-color: var(--primary);
  }

  select {
    padding-right: 26px;
    background: var(--surface) right 8px center / 14px no-repeat
      url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 14 14'%3E%3Cpath d='m3 5 4 4 4-4' fill='none' stroke='%238593a8' stroke-width='1.6'/%3E%3C/svg%3E");
    text-overflow: ellipsis;
    appearance: none;
  }

  input[aria-invalid='true'] {
    outline-color: var(--warning-text);
  }

  input[role='switch'] {
    width: 38px;
    height: 22px;
    border-radius: 11px;
    background: radial-gradient(circle, #fff 8px, transparent 8.5px) left / 22px no-repeat #8593a8;
    cursor: pointer;
    transition: background 120ms;
    appearance: none;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
}
