/** A live camera view that fills its parent. Requires the `camera` permission. */
export interface CodeScannerProps {
  /** Called repeatedly while a QR code or a barcode is in view. */
  onCodeScanned: (text: string) => void;
}
