const ONLY_THE_IMAGE = `
  #printed {display: none}
  @media print {
    body > :not(#printed) {display: none !important}
    #printed {display: block; width: 100%; height: 95vh; object-fit: contain}
  }`;

export async function printImage(name, bytes) {
  const src = URL.createObjectURL(new Blob([bytes]));
  const image = Object.assign(new Image(), {id: 'printed', alt: name, src});
  const style = document.createElement('style');
  style.textContent = ONLY_THE_IMAGE;
  await image.decode();
  document.body.append(image, style);
  // Not on `afterprint`, which a phone may send before it has drawn the page.
  window.addEventListener(
    'click',
    () => {
      image.remove();
      style.remove();
      URL.revokeObjectURL(src);
    },
    {once: true, capture: true},
  );
  window.print();
}
