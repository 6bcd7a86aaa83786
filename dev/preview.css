:root {
  --phone-inset: 0;
  --phone-radius: 0;
  color-scheme: light dark;
  font:
    14px/1.4 Inter-Regular,
    system-ui,
    sans-serif;
}

/* React Native for Web renders a Modal into its own child of the body. */
.phone,
body > div:not(#root) {
  position: fixed;
  inset: var(--phone-inset);
  overflow: hidden;
  border-radius: var(--phone-radius);
  transform: translateZ(0);
}

body > div:not(#root) {
  pointer-events: none;

  & > * {
    pointer-events: auto;
  }
}

.app:not([hidden]) {
  display: flex;
  height: 100%;
}

/* iOS draws the caret in the selection color, and no focus ring or scroll bar track. */
.app :is(input, textarea) {
  caret-color: #10b981;
  outline: none;
}

* {
  scrollbar-width: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 28px;
  font-family: Inter-SemiBold, system-ui, sans-serif;

  &.light {
    color: white;
  }

  button {
    padding: 0 8px;
    border: 1px solid;
    border-radius: 10px;
    background: none;
    color: inherit;
    font-size: 11px;
  }
}

.controls {
  position: fixed;
  inset: 59px 0 0;
  display: none;
  overflow: auto;
  padding: 12px;
  background: Canvas;

  &.open {
    display: block;
  }

  fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 12px;
    margin: 0 0 10px;
    border: 1px solid #8885;
    border-radius: 10px;
  }

  legend {
    font-family: Inter-SemiBold, system-ui, sans-serif;
  }

  button {
    padding: 6px 10px;
  }

  p {
    width: 100%;
    margin: 0;
    opacity: 0.7;
  }
}

@media (min-width: 500px) {
  :root {
    --phone-margin: max(12px, 50vh - 426px);
    --phone-inset: var(--phone-margin) calc(50vw - 196.5px);
    --phone-radius: 44px;
  }

  .phone {
    box-shadow: 0 0 0 8px #374151;
  }
}

@media (min-width: 860px) {
  :root {
    --phone-inset: var(--phone-margin) calc(50vw + 16px) var(--phone-margin) calc(50vw - 409px);
  }

  .status-bar button {
    display: none;
  }

  .controls {
    inset: var(--phone-margin) calc(50vw - 420px) var(--phone-margin) calc(50vw + 8px);
    display: block;
  }
}
