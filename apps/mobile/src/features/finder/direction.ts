/** Returns the equivalent angle from -180 to 180. */
export function normalizeAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

export function describeDirection(azimuthDeg: number): string {
  const side = azimuthDeg > 0 ? 'right' : 'left';
  const offsetDeg = Math.abs(azimuthDeg);

  if (offsetDeg <= 15) {
    return 'Straight ahead';
  }
  if (offsetDeg <= 65) {
    return `Ahead, to your ${side}`;
  }
  return offsetDeg <= 125 ? `To your ${side}` : 'Behind you';
}
