/* Each weight is its own font, which the browser would otherwise embolden a second time. */
svg {
  font-synthesis-weight: none;
}

#dev-controls {
  display: none;
}

/* On a wide window the body is the phone. Its transform also keeps sheets inside the frame. */
@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    overflow: hidden;
    background: #39404d;
  }

  html body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 26px;
    box-shadow: 0 0 0 10px #12161d;
    transform: translateZ(0);
  }

  body * {
    scrollbar-width: none;
  }

  #dev-controls {
    display: block;
    width: 290px;
    max-height: calc(100vh - 40px);
    overflow-y: auto;
    color: #f0f6fc;
    font:
      13px/1.4 Inter-Regular,
      sans-serif;
  }

  #dev-controls h2 {
    margin: 16px 0 6px;
    font:
      12px Inter-SemiBold,
      sans-serif;
    letter-spacing: 1px;
    text-transform: uppercase;
  }

  #dev-controls a {
    color: inherit;
  }

  #dev-controls button {
    margin: 0 6px 6px 0;
    padding: 7px 10px;
    border: 1px solid #7b8698;
    border-radius: 6px;
    background: #262c36;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  #dev-controls button:disabled {
    opacity: 0.5;
    cursor: progress;
  }
}
