import sharp from 'sharp';

const KEYPAD_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="0 0 90 60">
  <rect width="90" height="60" fill="#B98B64"/>
  <rect x="31" y="6" width="28" height="48" rx="6" fill="#1F2937"/>
  <path d="M38 16h15M38 25h15M38 34h15M38 43h15" stroke="#D1D5DB" stroke-width="5" stroke-linecap="round" stroke-dasharray="0 7"/>
</svg>`;

/** Returns a drawing of a keypad, in the form that Playwright's file chooser takes. */
export async function createTestPhoto() {
  return {
    name: 'keypad.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(KEYPAD_SVG)).jpeg().toBuffer(),
  };
}
