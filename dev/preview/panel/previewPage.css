.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: var(--divider);
  font: 14px Inter_400Regular;
  color: var(--foreground);
}

.preview-phone {
  display: flex;
  justify-content: center;
  width: 390px;
}

.preview-phone iframe {
  border: 0;
  background: var(--background);
  box-shadow:
    0 0 0 6px black,
    0 20px 50px rgb(0 0 0 / 30%);
}

.panel-toggle {
  display: none;
}

/* At phone width the app fills the window, and the panel opens over it. */
@media (max-width: 799px) {
  .preview-phone,
  .preview-phone iframe.is-phone {
    width: 100% !important;
    height: 100dvh !important;
    align-items: center;
    border-radius: 0 !important;
    scale: none !important;
  }

  .preview-page .panel {
    position: fixed;
    inset: 0 0 0 auto;
    max-width: calc(100% - 24px);
    height: auto;
    border-radius: 0;
    box-shadow: 0 0 0 100vw rgb(0 0 0 / 40%);
  }

  .panel-toggle {
    position: fixed;
    top: 22%;
    left: 0;
    z-index: 1;
    display: block;
    padding: 12px 4px;
    border: 0;
    border-radius: 0 8px 8px 0;
    background: var(--foreground);
    font: 12px Inter_500Medium;
    color: var(--background);
    writing-mode: vertical-rl;
  }

  .panel-toggle[aria-expanded='false'] + .panel {
    display: none;
  }
}
