export const pickPhotos = limit =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    // Naming the types makes Safari convert HEIC.
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = limit > 1;
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
