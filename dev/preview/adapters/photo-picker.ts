import type { PhotoPickerAdapter } from '@/adapters/photo-picker/types';

/** Opens the browser's file chooser. */
export const previewPhotoPickerAdapter: PhotoPickerAdapter = {
  pickPhotos: (maxCount) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = true;
      input.oncancel = () => resolve([]);
      input.onchange = () => {
        const files = Array.from(input.files ?? []).slice(0, maxCount);
        resolve(
          files.map((file) => ({ uri: URL.createObjectURL(file), file, fileName: file.name })),
        );
      };
      input.click();
    }),
};
