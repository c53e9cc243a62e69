const loads = new Map();

/** Runs a script once. A failed download is forgotten, so that it can be tried again. */
export default function loadScript(src) {
  if (!loads.has(src))
    loads.set(
      src,
      new Promise((resolve, reject) => {
        const script = document.createElement('script');
        script.src = src;
        script.onload = resolve;
        script.onerror = () => {
          loads.delete(src);
          script.remove();
          reject(new Error(`${src} did not load`));
        };
        document.head.append(script);
      }),
    );
  return loads.get(src);
}
