import { renderSVG } from 'uqr';

import { FIXED_COLORS } from '../../theme/tokens';

export const LABEL_TITLE = 'Found this?';
export const LABEL_INSTRUCTION = 'Scan to reach its owner.';

export function renderQrCode(finderUrl: string): string {
  return renderSVG(finderUrl, { ecc: 'M', border: 4, blackColor: FIXED_COLORS.navy });
}

/** The label holds no text of the user's, so it tells a stranger nothing until lost mode is on. */
export function renderLabelHtml(finderUrl: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<body style="font-family: Inter, system-ui, sans-serif; color: ${FIXED_COLORS.navy}">
  <div style="width: 44mm; margin: 12mm; padding: 4mm; border: 0.3mm dashed; border-radius: 4mm; text-align: center">
    <div style="font-size: 14pt; font-weight: 500">${LABEL_TITLE}</div>
    ${renderQrCode(finderUrl)}
    <div style="font-size: 9pt">${LABEL_INSTRUCTION}</div>
  </div>
</body>`;
}
