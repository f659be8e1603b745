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
