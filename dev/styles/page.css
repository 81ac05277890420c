:root {
  color-scheme: light dark;
  --page: #f1ebe9;
  --screen: #ffffff;
  --card: #ffffff;
  --text: #1c1414;
  --secondary-text: #6b6160;
  --border: #e4dad8;
  --primary: #5d0201;
  --on-primary: #ffffff;
  --tint: #f6e9e8;
  --bezel: #1c1414;
  --sounding: #d11a12;
  --status-bar-height: 36px;
  --home-bar-height: 16px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0c0909;
    --screen: #141010;
    --card: #211a1a;
    --text: #f7efee;
    --secondary-text: #b5a8a6;
    --border: #3d3231;
    --primary: #ffb4a9;
    --on-primary: #3d0100;
    --tint: #3a2220;
    --bezel: #3d3231;
  }
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px Quicksand_500Medium,
    sans-serif;
}

/* A desktop browser reports no safe area, so this sets it on any element that measures it. */
[style*='safe-area-inset-top'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  min-width: 0;
  background: var(--page);
}

.notice {
  max-width: 420px;
  margin: auto;
  padding: 24px;
  text-align: center;
}

:is(.notice, .simulator, .dialog) :is(h1, h2),
.notification strong {
  margin: 0;
  font-family: Quicksand_700Bold, sans-serif;
  font-weight: normal;
}

:where(.simulator, .dialog, .system-screen, .system-bars, .heads-up)
  :where(button, input, select, textarea) {
  box-sizing: border-box;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:where(.preview) button:enabled {
  cursor: pointer;
}
