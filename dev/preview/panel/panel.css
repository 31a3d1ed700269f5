@import './controls.css';

.panel {
  flex: 1;
  box-sizing: border-box;
  max-width: 1080px;
  max-height: 100%;
  padding: 20px 20px 8px 4px;
  overflow-y: auto;
  color: var(--text);
  font-size: 13px;

  header {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-bottom: 16px;

    div {
      flex: 1;
    }
  }

  h1 {
    margin: 0;
    font-size: 19px;
    font-weight: 650;
  }

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin: 0 0 2px;
    font-size: 14px;
    font-weight: 600;

    svg {
      color: var(--primary-text);
    }
  }

  p {
    margin: 0;
    color: var(--text-muted);
    line-height: 1.5;
    overflow-wrap: anywhere;
  }

  .warning {
    padding: 8px 10px;
    border-radius: 8px;
    background: var(--warning-tint);
    color: var(--warning-text);
  }

  .sections {
    columns: 3 290px;
    gap: 12px;
  }

  section,
  .fields {
    display: grid;
    gap: 8px;
  }

  section {
    margin-bottom: 12px;
    padding: 14px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
    break-inside: avoid;

    &:focus {
      outline: 2px solid var(--primary);
    }
  }

  table {
    border-spacing: 0;
  }

  th {
    color: var(--text-muted);
    font-size: 12px;
    font-weight: 500;
    text-align: left;
  }

  td {
    padding-top: 6px;
  }

  code {
    display: inline-block;
    padding: 3px 7px;
    border-radius: 6px;
    background: var(--surface-muted);
    color: var(--text);
    font: inherit;
    font-weight: 600;
    user-select: all;
  }
}

.site-map {
  position: relative;
  overflow: hidden;
  border-radius: 8px;
  aspect-ratio: 10 / 7;

  .leaflet-grab {
    cursor: crosshair;
  }
}

.checkpoint-marker,
.phone-marker {
  width: 6px;
  aspect-ratio: 1;
  border: 1px solid #fff;
  border-radius: 50%;
  background: #475569;
}

.phone-marker {
  width: 10px;
  border-width: 2px;
  background: var(--primary);
  box-shadow: 0 0 0 5px rgb(37 99 235 / 25%);
}

@media (width >= 760px) {
  .panel .narrow-only {
    display: none;
  }
}

@media (width < 760px) {
  .panel {
    position: fixed;
    inset: 0 0 0 auto;
    z-index: 10002;
    width: min(100%, 350px);
    padding: 16px 12px 4px;
    background: var(--background);
    box-shadow: 0 0 0 100vmax rgb(2 6 23 / 50%);
  }

  .panel .wide-only,
  [data-drawer-open='false'] .panel {
    display: none;
  }
}
