:root {
  color-scheme: light dark;
  --top-inset: 47px;
  --bottom-inset: 34px;
}

/*
 * A page cannot set env(safe-area-inset-*). SafeAreaProvider reads those values from the padding of
 * a hidden element, so the simulated insets are set on that element.
 */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--top-inset) !important;
  padding-bottom: var(--bottom-inset) !important;
}

.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-width: 0;
  background: var(--border);
  color: var(--text);
}

.phone {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: var(--background);
}

.phone-screen {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}

.phone-screen * {
  scrollbar-width: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  box-sizing: border-box;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--top-inset);
  padding: 12px 30px 0 44px;
  font:
    16px Inter_600SemiBold,
    sans-serif;
  pointer-events: none;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.toast-region {
  position: absolute;
  inset: calc(var(--top-inset) + 6px) 16px auto;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 8px;
  padding: 12px 20px 12px 14px;
  border-radius: 23px;
  background: var(--surfaceRaised);
  box-shadow: 0 8px 28px rgb(0 0 0 / 22%);
}

.date-time-field {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 36px;
  margin: 4px 0;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--surfaceMuted);
}

.date-time-field:focus-within {
  background: var(--accentMuted);
}

.date-time-field input {
  position: absolute;
  inset: -4px 0;
  box-sizing: border-box;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

/* A short phone has a home button: a low status bar and no home indicator. */
@media (width < 800px) and (height <= 667px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }

  .status-bar {
    gap: 0;
    padding: 0 8px 0 16px;
    font-size: 12px;
  }

  .status-bar svg {
    height: 15px;
  }

  .home-indicator {
    display: none;
  }
}

@media (width >= 800px) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 48px;
    box-shadow: 0 0 0 8px #000;
  }
}

/* A phone shows a caret in the focused field, and no outline. */
.phone-screen :is(input, textarea):focus {
  outline: none;
}

/*
 * react-native-web draws an old Android switch in fixed colours; this gives it a current shape.
 * Without the attribute selector, `:has` restyles the whole screen after each change to the DOM.
 */
div[style*='width: 40px']:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: #fff !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}
