.phone {
  position: relative;
  flex: none;
  width: 100%;
  height: 100%;
  background: #1e3a8a;
}

@media (width >= 760px) {
  .phone {
    width: 390px;
    height: 844px;
    max-height: calc(100% - 44px);
    border-radius: 42px;
    box-shadow:
      0 0 0 9px #0b1120,
      0 0 0 11px #475569,
      0 24px 48px rgb(15 23 42 / 35%);
  }

  .phone[data-size='small'] {
    width: 360px;
    height: 640px;
  }

  .phone[data-size='large'] {
    width: 430px;
    height: 932px;
  }
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: inherit;
}

.status-bar,
.notification-banner,
.home-indicator {
  position: absolute;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 15px 26px auto 30px;
  display: flex;
  justify-content: space-between;
  height: 20px;
  font-size: 15px;
  font-weight: 600;
}

.status-bar > div,
.home-indicator {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.home-indicator {
  inset: auto calc(50% - 60px) 6px;
  height: 4px;
  border-radius: 2px;
}

.notification {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--surface-muted);
  color: var(--text);
  font-size: 13px;
  line-height: 1.35;
}

.notification strong {
  font-weight: 600;
}

.notification-banner {
  inset: 48px 10px auto;
}

.notification-banner .notification {
  padding: 14px;
  border-radius: 20px;
  background: light-dark(#f1f5f9, #26334d);
  box-shadow: 0 8px 28px rgb(2 6 23 / 35%);
  font-size: 14px;
  animation: banner-entry 250ms ease-out;
}

@keyframes banner-entry {
  from {
    transform: translateY(-120px);
  }
}
