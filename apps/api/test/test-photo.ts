import sharp from 'sharp';

export function createTestImage(width = 64, height = 32) {
  return sharp({ create: { width, height, channels: 3, background: 'coral' } });
}
