.preview {
  --background: light-dark(#e9eef5, #0b1120);
  --surface: light-dark(#fff, #151e31);
  --surface-muted: light-dark(#f1f5f9, #0f172a);
  --border: light-dark(#dbe2ec, #26334d);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-muted: light-dark(#475569, #a3b1c6);
  --primary: #2563eb;
  --primary-text: light-dark(#1d4ed8, #93c5fd);
  --warning-text: light-dark(#9a3412, #fdba74);
  --warning-tint: light-dark(#ffedd5, #43250f);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: 28px;
  height: 100%;
  padding-left: 28px;
  background: var(--background);
  color-scheme: light dark;
}

.drawer-button {
  position: fixed;
  top: 11px;
  left: 50%;
  z-index: 10001;
  display: none;
  align-items: center;
  gap: 6px;
  height: 28px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: #000;
  color: #e2e8f0;
  font: inherit;
  font-size: 12px;
  cursor: pointer;
  transform: translateX(-50%);
}

@media (width < 760px) {
  .preview {
    padding: 0;
  }

  .drawer-button {
    display: flex;
  }
}
