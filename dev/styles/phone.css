.phone {
  position: relative;
  flex: 1;
  background: var(--screen);
  /* Clips the app, and makes the frame the containing block of fixed elements. */
  contain: strict;
  overflow: clip;
}

/* The same query is in simulator.css. A phone in landscape is wide but too low to match. */
@media (min-width: 820px) and (min-height: 500px) {
  .phone {
    flex: none;
    align-self: center;
    width: 390px;
    height: min(844px, 100% - 48px);
    margin: 0 32px;
    border-radius: 36px;
    box-shadow:
      0 0 0 8px var(--bezel),
      0 24px 60px #3d010040;
  }

  .simulator-button {
    visibility: hidden;
  }
}

.window,
.system-screen,
.system-bars,
.dialog-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* A phone's scroll indicators take no width, and a mouse drag must swipe, not select. */
.window * {
  scrollbar-width: none;
}

.window {
  user-select: none;
}

/* A covered window keeps its layout and scroll position. */
.window[hidden] {
  visibility: hidden;
}

.system-bars {
  justify-content: space-between;
  font:
    13px Quicksand_700Bold,
    sans-serif;
  pointer-events: none;
}

.system-bars[data-on-dark='true'] {
  color: #ffffff;
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  height: var(--status-bar-height);
  padding: 0 22px;
  pointer-events: auto;
}

.status-group {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 100%;
}

.status-group:last-child {
  justify-content: flex-end;
}

.simulator-button {
  padding: 5px 14px;
  border-radius: 14px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  font-size: 12px;
}

.home-bar {
  width: 108px;
  height: 4px;
  margin: 6px auto;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.5;
}

.system-screen {
  align-items: center;
  gap: 24px;
  padding: 64px 12px 40px;
  overflow-y: auto;
  background: linear-gradient(165deg, #27405c, #17202f 55%, #0d111a);
  color: #ffffff;
}

.shade {
  background: #0d111ae6;
  backdrop-filter: blur(12px);
}

.lock-clock {
  margin: 32px 0 0;
  font-size: 64px;
}

.unlock-button {
  margin-top: auto;
  padding: 16px 48px;
  border-radius: 28px;
  background: #ffffff26;
  font-size: 16px;
}

.launcher-icon {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto;
}

.launcher-icon img {
  width: 64px;
  border-radius: 50%;
}

.notification-list {
  display: grid;
  gap: 8px;
  width: 100%;
}

.heads-up {
  position: absolute;
  inset: var(--status-bar-height) 12px auto;
}

.notification {
  min-width: 0;
  padding: 4px 6px;
  border-radius: 22px;
  background: var(--card);
  box-shadow: 0 6px 24px #00000040;
  color: var(--text);
}

.notification-content {
  display: grid;
  gap: 3px;
  width: 100%;
  padding: 12px;
  text-align: start;
  overflow-wrap: anywhere;
}

.notification-content span {
  max-height: 4lh;
  overflow: hidden;
}

.text-button {
  padding: 12px;
  color: var(--primary);
  font-family: Quicksand_700Bold, sans-serif;
}

.dialog-backdrop {
  justify-content: center;
  padding: 20px;
  background: #00000080;
}

.dialog {
  display: flex;
  flex-direction: column;
  padding: 24px 24px 12px;
  overflow-y: auto;
  border-radius: 28px;
  background: var(--card);
}

.dialog h2 {
  padding-bottom: 12px;
}

.dialog .text-button {
  align-self: flex-end;
}
