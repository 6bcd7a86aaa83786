.system-layer {
  position: absolute;
  inset: 0;
  overflow: auto;
  padding: 64px 16px 40px;

  button {
    min-height: 44px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
}

.app-icon {
  display: grid;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 0.45em;
  color: white;
  font-family: Ionicons;
}

.picker {
  background: Canvas;
  font-size: 16px;

  header,
  label {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 48px;
  }

  header {
    justify-content: space-between;

    button {
      color: LinkText;
    }
  }

  fieldset {
    margin: 8px 0 0;
    padding: 0;
    border: 0;
  }
}

.home-screen {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  align-content: start;
  gap: 20px 0;
  background: linear-gradient(#1e3a8a, #4c1d95);
  color: white;
  font-size: 12px;

  button {
    display: grid;
    justify-items: center;
    gap: 4px;
    padding: 0;
  }
}

:is(.home-screen, .full-screen) .app-icon {
  font-size: 30px;
}

.full-screen {
  display: flex;
  flex-direction: column;
  gap: 8px;
  color: white;
  font-size: 17px;

  main {
    display: grid;
    flex: 1;
    place-content: center;
    justify-items: center;
    text-align: center;
  }

  h1 {
    margin: 20px 0 0;
    font:
      26px Inter-Bold,
      system-ui,
      sans-serif;
  }

  &.shield {
    background: #065f46;
  }

  button.filled {
    min-height: 52px;
    border-radius: 14px;
    background: white;
    color: #065f46;
  }
}

.stack {
  position: relative;
  flex: 1;

  & > div {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
  }

  & > [aria-hidden="true"] {
    content-visibility: hidden;
  }
}
