import qrcode from 'qrcode-generator';

/** Scanners need this many light modules around the symbol. */
const quietZoneModules = 4;

/** Returns the SVG path of the dark modules, in a square whose side is moduleCount. */
export function createQrPath(digits: string): { path: string; moduleCount: number } {
  const symbol = qrcode(0, 'H');
  symbol.addData(digits, 'Numeric');
  symbol.make();
  const size = symbol.getModuleCount();
  let path = '';
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      if (symbol.isDark(row, column)) {
        path += `M${column + quietZoneModules} ${row + quietZoneModules}h1v1h-1z`;
      }
    }
  }
  return { path, moduleCount: size + 2 * quietZoneModules };
}
