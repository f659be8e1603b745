@tailwind base;
@tailwind utilities;

/* A phone has no scroll bars, focus outlines or text selection. */
.phone-page {
  user-select: none;
}

.phone-page * {
  outline: none;
  scrollbar-width: none;
}

/*
 * Without a GPU, Chromium skips the wrong end of a WebGL canvas that the tab bar partly covers.
 * It skips nothing of a rotated one.
 */
.maplibregl-canvas {
  rotate: 0.001deg;
}
