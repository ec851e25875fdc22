import type { Page } from '@playwright/test';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const WALL_HUES = [28, 200, 150, 340, 45, 260];

function drawRoom(hue: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="0 0 90 60">
    <rect width="90" height="60" fill="hsl(${hue} 45% 84%)"/>
    <rect y="46" width="90" height="14" fill="hsl(28 40% 52%)"/>
    <rect x="58" y="12" width="20" height="24" rx="1" fill="skyblue" stroke="white" stroke-width="2"/>
    <rect x="13" y="25" width="36" height="14" rx="3" fill="hsl(${hue} 30% 38%)"/>
    <rect x="17" y="30" width="12" height="7" rx="2" fill="white"/>
    <rect x="33" y="30" width="12" height="7" rx="2" fill="white"/>
    <rect x="11" y="36" width="40" height="14" rx="2" fill="hsl(${hue} 55% 58%)"/>
  </svg>`;
}

/** Returns JPEG drawings of rooms, each in its own colour. */
export async function createPhotoFiles(page: Page, count: number): Promise<PhotoFile[]> {
  const canvasPage = await page.context().newPage();
  const files: PhotoFile[] = [];
  for (const hue of WALL_HUES.slice(0, count)) {
    await canvasPage.setContent(drawRoom(hue));
    const buffer = await canvasPage.locator('svg').screenshot({ type: 'jpeg' });
    files.push({ name: `room-${hue}.jpg`, mimeType: 'image/jpeg', buffer });
  }
  await canvasPage.close();
  return files;
}

export const DAMAGED_PHOTO: PhotoFile = {
  name: 'damaged.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a photo'),
};

export async function pickPhotos(page: Page, files: PhotoFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Add photos/ }).click();
  await (await chooser).setFiles(files);
}
